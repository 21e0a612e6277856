import { queryOptions } from "@tanstack/react-query";

import { readData } from "@/lib/api/client";
import { getErrorMessage, UserFacingError } from "@/lib/api/error-message";
import { ApiError } from "@/lib/api/errors";
import { ACCOUNT_QUERY_KEY } from "@/lib/api/query-client";
import { runInBackground } from "@/lib/runtime/background";
import type { Core } from "@/lib/runtime/core";
import { renewSession } from "@/lib/session/renew";
import { SIGN_IN_ERROR_MESSAGES } from "@/lib/session/sign-in-form";

export const MOBILE_DATA_MESSAGE = "Turn on mobile data to verify";

const MESSAGES_BY_CODE = {
  ...SIGN_IN_ERROR_MESSAGES,
  mobile_data_required: MOBILE_DATA_MESSAGE,
  not_subscriber: "This number isn’t on our network, so operator services aren’t available for it.",
  operator_not_configured: "Operator services aren’t available in this version of Ringwell.",
  operator_unavailable: "Your operator isn’t answering right now. Try again in a few minutes.",
};

export function getOperatorErrorMessage(error: unknown): string {
  return getErrorMessage(error, MESSAGES_BY_CODE);
}

export function createOperatorApi({ api, session, services }: Core) {
  async function assertMobileData(): Promise<void> {
    if ((await services.network.getNetworkType()) !== "cellular")
      throw new UserFacingError(MOBILE_DATA_MESSAGE);
  }

  /** A 403 means that the verification expired or was revoked, which the stored user must then show. */
  async function readSubscriberData<Data>(call: Promise<{ data?: Data }>): Promise<Data> {
    try {
      return await readData(call);
    } catch (error) {
      if (error instanceof ApiError && error.status === 403) runInBackground(renewSession(session, api));
      throw error;
    }
  }

  return {
    async requestVerificationCode(): Promise<void> {
      await assertMobileData();
      await api.POST("/operator/verification/code");
    },
    async submitVerificationCode(code: string): Promise<void> {
      await assertMobileData();
      await session.updateUser(await readData(api.POST("/operator/verification", { body: { code } })));
    },
    ratePlanQuery: queryOptions({
      queryKey: [ACCOUNT_QUERY_KEY, "rate-plan"],
      queryFn: () => readSubscriberData(api.GET("/operator/plan")),
    }),
    fetchSipCredentials: () => readSubscriberData(api.POST("/operator/sip-credentials")),
    fetchIceConfiguration: () => readSubscriberData(api.GET("/operator/ice-configuration")),
  };
}
