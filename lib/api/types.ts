import type { components } from "./schema.generated";

export type Schemas = components["schemas"];

export type ServerEvent = Schemas["ServerEvent"];
export type ClientMessage = Schemas["ClientMessage"];
export type EventData<Type extends ServerEvent["type"]> = Extract<ServerEvent, { type: Type }>["data"];

export type User = Schemas["User"];
export type SpamCategory = Schemas["SpamCategory"];
export type Reputation = Schemas["Reputation"];
export type ReputationSummary = Schemas["ReputationSummary"];
export type BusinessSummary = Schemas["BusinessSummary"];
