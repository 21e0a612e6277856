import { millisecondsInDay } from "date-fns/constants";

import { readData, type ApiClient } from "@/lib/api/client";

import { readClaims, type Session } from "./session";

/** Renews a token that is a day old, and otherwise refreshes the user's role and subscriber status. */
export async function renewSession(session: Session, api: ApiClient): Promise<void> {
  const { token } = session.store.getState();
  if (!token) return;

  const tokenAgeMs = Math.abs(Date.now() - readClaims(token).iat * 1000);
  if (tokenAgeMs < millisecondsInDay) return session.updateUser(await readData(api.GET("/me")));

  const credentials = await readData(api.POST("/auth/refresh"));
  if (session.store.getState().token === token) await session.saveCredentials(credentials);
}
