import { z } from "zod";

import { ratePlanSchema, type RatePlan } from "./rate-plan";

const REQUEST_TIMEOUT_MS = 5_000;

/** The operator's subscriber system. Numbers are E.164. docs/operator-services.md has the HTTP contract. */
export interface OperatorGateway {
  /** Returns `null` when `number` is not a subscriber. */
  findRatePlan(number: string): Promise<RatePlan | null>;
  /** Whether `ipAddress` is the public address of a current mobile data session of `number`. */
  hasMobileDataSession(number: string, ipAddress: string): Promise<boolean>;
}

const subscriberResponseSchema = z.object({ plan: ratePlanSchema.nullable() });
const dataSessionResponseSchema = z.object({ isMatch: z.boolean() });

interface HttpOperatorGatewayOptions {
  baseUrl: string;
  token: string;
  timeoutMs?: number;
}

export function createHttpOperatorGateway({
  baseUrl,
  token,
  timeoutMs = REQUEST_TIMEOUT_MS,
}: HttpOperatorGatewayOptions): OperatorGateway {
  // Numbers travel in the body, which keeps them out of access logs.
  async function postJson(path: string, body: object): Promise<unknown> {
    const response = await fetch(baseUrl.replace(/\/$/, "") + path, {
      method: "POST",
      headers: { Authorization: `Bearer ${token}`, "Content-Type": "application/json" },
      body: JSON.stringify(body),
      redirect: "error",
      signal: AbortSignal.timeout(timeoutMs),
    });
    if (response.ok) return response.json();
    await response.body?.cancel();
    throw new Error(`POST ${path} returned status ${response.status}`);
  }

  return {
    async findRatePlan(number) {
      return subscriberResponseSchema.parse(await postJson("/subscribers/lookup", { number })).plan;
    },
    async hasMobileDataSession(number, ipAddress) {
      const body = await postJson("/data-sessions/match", { number, ipAddress });
      return dataSessionResponseSchema.parse(body).isMatch;
    },
  };
}
