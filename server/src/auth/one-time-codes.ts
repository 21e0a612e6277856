import { addMinutes } from "date-fns";
import { secondsInDay, secondsInHour } from "date-fns/constants";
import { and, eq, gt, lt, sql } from "drizzle-orm";
import { z } from "zod";

import type { Dependencies } from "../dependencies";
import { ProblemError } from "../http/problem";
import type { Job } from "../jobs/job";
import { createRateLimiter } from "../rate-limits/rate-limit";
import { hashWithSecret } from "./keyed-hash";
import { oneTimeCodes } from "./tables";

export const CODE_LIFETIME_MINUTES = 10;
const MAX_ATTEMPT_COUNT = 5;
const NUMBER_LIMITS = [
  { period: "hour", maxCount: 5, windowSec: secondsInHour },
  { period: "day", maxCount: 20, windowSec: secondsInDay },
];

export const codeSchema = z.string().regex(/^\d{6}$/, "must be six digits");

interface OneTimeCodeOptions {
  /** A code is valid only for the purpose that it was issued for, such as `sign-in`. */
  purpose: string;
  formatMessage(code: string): string;
}

export interface OneTimeCodes {
  /** Sends a code to the E.164 `number`, in place of any earlier one. Throws `rate_limited` or `sms_unavailable`. */
  issueCode(number: string): Promise<void>;
  /** Uses up the code of `number`. Throws `invalid_code` if `code` is wrong, expired or already used. */
  consumeCode(number: string, code: string): Promise<void>;
}

export function createOneTimeCodes(
  dependencies: Dependencies,
  { purpose, formatMessage }: OneTimeCodeOptions,
): OneTimeCodes {
  const { config, database, logger, smsSender, generateCode, getCurrentTime } = dependencies;
  const limiters = NUMBER_LIMITS.map(({ period, ...limit }) =>
    createRateLimiter(dependencies, { name: `${purpose}-codes-per-${period}`, ...limit }),
  );
  const hashValues = (...values: string[]) => hashWithSecret(config.hashSecret, "code", purpose, ...values);

  async function issueCode(number: string): Promise<void> {
    for (const limiter of limiters) await limiter.countUse(number);

    const code = generateCode();
    const columns = {
      codeHash: hashValues(number, code),
      attemptCount: 0,
      expiresAt: addMinutes(getCurrentTime(), CODE_LIFETIME_MINUTES),
    };
    await database
      .insert(oneTimeCodes)
      .values({ recipientHash: hashValues(number), ...columns })
      .onConflictDoUpdate({ target: oneTimeCodes.recipientHash, set: columns });

    await smsSender.sendSms(number, formatMessage(code)).catch((error: unknown) => {
      logger.error({ error }, "SMS submission failed");
      throw new ProblemError(503, "sms_unavailable", "The SMS centre did not accept the message");
    });
  }

  async function consumeCode(number: string, code: string): Promise<void> {
    // One statement counts the attempt, and a match uses up all attempts, so concurrent requests gain nothing.
    const isMatch = sql<boolean>`${oneTimeCodes.codeHash} = ${hashValues(number, code)}`;
    const [attempt] = await database
      .update(oneTimeCodes)
      .set({
        attemptCount: sql`case when ${isMatch} then ${MAX_ATTEMPT_COUNT} else ${oneTimeCodes.attemptCount} + 1 end`,
      })
      .where(
        and(
          eq(oneTimeCodes.recipientHash, hashValues(number)),
          lt(oneTimeCodes.attemptCount, MAX_ATTEMPT_COUNT),
          gt(oneTimeCodes.expiresAt, getCurrentTime()),
        ),
      )
      .returning({ isMatch });
    if (!attempt?.isMatch)
      throw new ProblemError(400, "invalid_code", "code is wrong, expired or already used");

    // The limits bound guessing and unwanted SMS. Neither applies to the holder of the number.
    await Promise.all(limiters.map((limiter) => limiter.resetCount(number)));
  }

  return { issueCode, consumeCode };
}

export const deleteExpiredCodesJob: Job = {
  name: "delete_expired_codes",
  schedule: "17 * * * *",
  async run({ database, getCurrentTime }) {
    await database.delete(oneTimeCodes).where(lt(oneTimeCodes.expiresAt, getCurrentTime()));
  },
};
