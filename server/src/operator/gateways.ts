import { z } from "zod";

import { readSettings, type Environment } from "../config/settings";
import { createHttpOperatorGateway, type OperatorGateway } from "./operator-gateway";
import type { SipGateway } from "./sip-credentials";

/** Each member is `undefined` on a server that is not configured for it. */
export interface OperatorGateways {
  operatorGateway: OperatorGateway | undefined;
  sipGateway: SipGateway | undefined;
}

const operatorSettingsSchema = z.object({
  OPERATOR_API_URL: z.url({ protocol: /^https?$/ }).describe("the base URL of the operator's subscriber API"),
  OPERATOR_API_TOKEN: z.string().describe("the bearer token of the operator's subscriber API"),
});

const sipSettingsSchema = z.object({
  SIP_WEBSOCKET_URL: z.url({ protocol: /^wss?$/ }).describe("the SIP gateway's address, such as wss://HOST"),
  SIP_DOMAIN: z.hostname().describe("the domain of subscribers' SIP addresses"),
  SIP_SECRET: z.string().min(32).describe("the SIP gateway's shared secret, of at least 32 characters"),
});

function readOperatorGateway(environment: Environment): OperatorGateway | undefined {
  if (!environment.OPERATOR_API_URL) return undefined;
  const settings = readSettings(operatorSettingsSchema, environment);
  return createHttpOperatorGateway({
    baseUrl: settings.OPERATOR_API_URL,
    token: settings.OPERATOR_API_TOKEN,
  });
}

export function readSipGateway(environment: Environment): SipGateway | undefined {
  if (!environment.SIP_WEBSOCKET_URL) return undefined;
  const settings = readSettings(sipSettingsSchema, environment);
  return {
    websocketUrl: settings.SIP_WEBSOCKET_URL,
    domain: settings.SIP_DOMAIN,
    secret: settings.SIP_SECRET,
  };
}

export function createOperatorGateways(environment: Environment): OperatorGateways {
  return { operatorGateway: readOperatorGateway(environment), sipGateway: readSipGateway(environment) };
}
