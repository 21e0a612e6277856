import { infiniteQueryOptions, queryOptions } from "@tanstack/react-query";

import { readData } from "@/lib/api/client";
import { ApiError } from "@/lib/api/errors";
import { ACCOUNT_QUERY_KEY } from "@/lib/api/query-client";
import type { Schemas } from "@/lib/api/types";
import type { MediaClient } from "@/lib/media/media-client";
import { formatNumber, isInternationalNumber } from "@/lib/numbers/phone-number";
import { runInBackground } from "@/lib/runtime/background";
import type { Core } from "@/lib/runtime/core";
import { evaluateCall, type ScreeningRules } from "@/lib/screening/evaluate-call";
import type { UploadOptions } from "@/lib/services/file-uploader";
import { createEmitter } from "@/lib/services/subscription";

import { watchArrivals } from "./arrivals";

export type VoiceMessage = Schemas["VoiceMessage"];

/** A tap on a notification opens the app with this link. */
export const INBOX_LINK = "ringwell://voice-messages";

const QUERY_KEY = [ACCOUNT_QUERY_KEY, "voice-messages"];

/** iOS selects its decoder by the file's extension. */
const EXTENSIONS_BY_CONTENT_TYPE: Record<string, string> = { "audio/mp4": "m4a", "audio/wav": "wav" };

export function startVoiceMessages(core: Core, media: MediaClient) {
  const { api, queryClient, session, addressBook, reputations, services } = core;
  const { audioFiles, messageNotifier, config } = services;
  const alerts = createEmitter<string>();
  const clipUrisById = new Map<string, string>();
  const mediaIdsByFileUri = new Map<string, string>();

  const invalidateQueries = () => queryClient.invalidateQueries({ queryKey: QUERY_KEY });

  /** True if a call from the E.164 `number` would be blocked, going by what the phone already knows. */
  function isSenderBlocked(number: string, rules: ScreeningRules): boolean {
    const { action } = evaluateCall(rules, {
      number,
      isContact: addressBook.store.getState().findContact(number) !== undefined,
      isInternational: isInternationalNumber(number, config.homeRegion),
      reputation: reputations.getCached(number),
      lastOutgoingCallAt: null,
      lastIncomingCallAt: null,
      lastEmergencyCallAt: null,
      now: Date.now(),
    });
    return action === "block";
  }

  function raiseAlert({ senderNumber }: VoiceMessage): void {
    const contact = addressBook.store.getState().findContact(senderNumber)?.contact;
    const senderTitle = contact?.name || formatNumber(senderNumber, config.homeRegion);
    alerts.emit(senderTitle);
    runInBackground(messageNotifier.showNotification(senderTitle, "New voice message", INBOX_LINK));
  }

  async function deleteClip(messageId: string): Promise<void> {
    const uri = clipUrisById.get(messageId);
    clipUrisById.delete(messageId);
    if (uri) await audioFiles.deleteFile(uri);
  }

  watchArrivals(core, (message) => {
    void invalidateQueries();
    if (!isSenderBlocked(message.senderNumber, core.rules.getState())) raiseAlert(message);
  });

  core.addCleanup(
    session.store.subscribe(({ user }, previous) => {
      if (user?.id === previous.user?.id) return;
      mediaIdsByFileUri.clear();
      runInBackground(messageNotifier.clearNotifications());
      for (const messageId of clipUrisById.keys()) runInBackground(deleteClip(messageId));
    }),
  );

  return {
    isSenderBlocked,
    invalidateQueries,
    /** Reports the sender's name or number for each new message, except those of blocked senders. */
    onAlert: alerts.subscribe,

    inboxQuery: infiniteQueryOptions({
      queryKey: [...QUERY_KEY, "inbox"],
      queryFn: ({ pageParam: cursor }) =>
        readData(api.GET("/voice-messages", { params: { query: { cursor } } })),
      initialPageParam: undefined as string | undefined,
      getNextPageParam: (page) => page.nextCursor,
      meta: { isLive: true },
    }),

    unheardQuery: queryOptions({
      queryKey: [...QUERY_KEY, "unheard"],
      queryFn: () => readData(api.GET("/voice-messages/unheard")),
      meta: { isLive: true },
    }),

    /** A number that can receive video calls has an account, which is all that a voice message needs. */
    getRegistrationQuery: (number: string) =>
      queryOptions({
        queryKey: [ACCOUNT_QUERY_KEY, "voice-message-recipient", number],
        queryFn: () => readData(api.GET("/video-registrations/{number}", { params: { path: { number } } })),
      }),

    /** Downloads the clip once, and marks the message as heard. */
    async openClip({ id, mediaUrl, heardAt }: VoiceMessage): Promise<string> {
      let uri = clipUrisById.get(id);
      if (!uri) {
        const { bytes, contentType } = await media.downloadFile(mediaUrl);
        uri = audioFiles.getUri("temporary", `${id}.${EXTENSIONS_BY_CONTENT_TYPE[contentType]}`);
        await audioFiles.writeBytes(uri, 0, bytes);
        clipUrisById.set(id, uri);
      }
      if (!heardAt) {
        runInBackground(
          api.PUT("/voice-messages/{id}/heard", { params: { path: { id } } }).then(invalidateQueries),
        );
      }
      return uri;
    },

    async deleteMessage(id: string): Promise<void> {
      await api.DELETE("/voice-messages/{id}", { params: { path: { id } } });
      await Promise.all([deleteClip(id), invalidateQueries()]);
    },

    /** A second attempt reuses the upload, which lets the server drop a duplicate after a lost response. */
    async sendMessage(recipientNumber: string, fileUri: string, options: UploadOptions): Promise<void> {
      const mediaId = mediaIdsByFileUri.get(fileUri) ?? (await media.uploadFile(fileUri, options)).id;
      mediaIdsByFileUri.set(fileUri, mediaId);
      await api.POST("/voice-messages", { body: { recipientNumber, mediaId } }).catch((error: unknown) => {
        if (error instanceof ApiError && error.code === "media_not_found") mediaIdsByFileUri.delete(fileUri);
        throw error;
      });
    },
  };
}
