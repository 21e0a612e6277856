import { ApiError, ConnectionError } from "./errors";

/** An error whose message is written for the app's users. */
export class UserFacingError extends Error {}

const MESSAGES_BY_CODE: Record<string, string> = {
  account_deleted: "This account has been deleted.",
  invalid_number: "That doesn’t look like a full phone number.",
  rate_limited: "Too many attempts. Try again later.",
  unauthenticated: "You’ve been signed out. Sign in to continue.",
};

/** The text that users see for `error`. `messagesByCode` adds the problem codes of one request. */
export function getErrorMessage(error: unknown, messagesByCode: Record<string, string> = {}): string {
  if (error instanceof UserFacingError) return error.message;
  if (error instanceof ConnectionError) return "Can’t reach Ringwell. Try again.";
  const message = error instanceof ApiError && (messagesByCode[error.code] ?? MESSAGES_BY_CODE[error.code]);
  return message || "Something went wrong. Try again.";
}
