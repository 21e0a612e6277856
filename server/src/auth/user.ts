import { addDays } from "date-fns";
import { z } from "zod";

import { userRole, type User } from "./tables";

const SUBSCRIBER_VERIFICATION_DAYS = 180;

export const userSchema = z
  .object({
    id: z.uuid(),
    authSubject: z.string().describe("The E.164 number that the user signs in with"),
    displayName: z.string(),
    role: z.enum(userRole.enumValues),
    isSubscriber: z.boolean(),
    subscriberVerifiedAt: z.iso.datetime().nullable(),
    subscriberExpiresAt: z.iso.datetime().nullable(),
    createdAt: z.iso.datetime(),
  })
  .meta({ id: "User" });

function getSubscriberExpiry({ subscriberVerifiedAt }: User): Date | null {
  return subscriberVerifiedAt && addDays(subscriberVerifiedAt, SUBSCRIBER_VERIFICATION_DAYS);
}

export function isSubscriber(user: User, now: Date): boolean {
  const expiry = getSubscriberExpiry(user);
  return expiry !== null && now < expiry;
}

export function serializeUser(user: User, now: Date): z.infer<typeof userSchema> {
  return {
    id: user.id,
    authSubject: user.authSubject,
    displayName: user.displayName,
    role: user.role,
    isSubscriber: isSubscriber(user, now),
    subscriberVerifiedAt: user.subscriberVerifiedAt?.toISOString() ?? null,
    subscriberExpiresAt: getSubscriberExpiry(user)?.toISOString() ?? null,
    createdAt: user.createdAt.toISOString(),
  };
}
