import { decodeJwt } from "jose/jwt/decode";
import { z } from "zod/v3";
import { createStore } from "zustand";

import type { User } from "@/lib/api/types";
import type { KeyValueStorage } from "@/lib/services/storage";
import { readStoredValue } from "@/lib/storage/stored-value";

const STORAGE_KEY = "session";

export interface Credentials {
  token: string;
  user: User;
}

type SessionState = Credentials | { token: null; user: null };

const GUEST_STATE: SessionState = { token: null, user: null };

const claimsSchema = z.object({
  iss: z.literal("ringwell"),
  sub: z.string(),
  iat: z.number(),
  exp: z.number(),
});

/** Hermes cannot verify the signature, and the phone's clock can be wrong, so the server decides on both. */
export function readClaims(token: string) {
  return claimsSchema.parse(decodeJwt(token));
}

const credentialsSchema = z
  .object({ token: z.string(), user: z.custom<User>() })
  .refine(({ token, user }) => readClaims(token).sub === user.id, "token must belong to user.id");

export async function loadSession(secureStorage: KeyValueStorage) {
  const storedCredentials = await readStoredValue(secureStorage, STORAGE_KEY, credentialsSchema);
  const store = createStore<SessionState>(() => storedCredentials ?? GUEST_STATE);

  async function saveCredentials(credentials: Credentials): Promise<void> {
    const validCredentials = credentialsSchema.parse(credentials);
    store.setState(validCredentials, true);
    await secureStorage.setItem(STORAGE_KEY, JSON.stringify(validCredentials));
  }

  return {
    store,
    saveCredentials,
    /** Stores a newer copy of the signed-in user. A late answer for another user is ignored. */
    async updateUser(user: User): Promise<void> {
      const current = store.getState();
      if (current.token && current.user.id === user.id) await saveCredentials({ token: current.token, user });
    },
    async signOut(): Promise<void> {
      store.setState(GUEST_STATE, true);
      await secureStorage.removeItem(STORAGE_KEY);
    },
  };
}

export type Session = Awaited<ReturnType<typeof loadSession>>;
