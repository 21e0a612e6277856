import { isSupportedCountry, type CountryCode } from "libphonenumber-js/max";
import { z } from "zod";

import { DEFAULT_POOL_SIZE } from "../database/connection";
import { readSettings, type Environment } from "./settings";

const regionSchema = z.custom<CountryCode>((value) => typeof value === "string" && isSupportedCountry(value));

const portSchema = z.coerce.number().int().min(0).max(65_535);
const countSchema = z.coerce.number().int().positive();

const databaseSettingsSchema = z.object({
  DATABASE_URL: z
    .url({ protocol: /^postgres(ql)?$/ })
    .describe("PostgreSQL's address, such as postgresql://USER:PASSWORD@HOST:5432/ringwell"),
  HOME_REGION: regionSchema.default("US").describe("an upper-case ISO 3166-1 region code, such as US"),
});

const serverSettingsSchema = databaseSettingsSchema.extend({
  TOKEN_SECRET: z.string().min(32).describe("a random string of at least 32 characters"),
  SECONDARY_TOKEN_SECRET: z
    .string()
    .min(32)
    .optional()
    .describe("another TOKEN_SECRET whose tokens are accepted"),
  HASH_SECRET: z.string().min(32).describe("a second random string of at least 32 characters"),
  HOST: z.string().default("0.0.0.0").describe("the address to listen on"),
  PORT: portSchema.default(3000).describe("a TCP port number"),
  METRICS_HOST: z.string().default("127.0.0.1").describe("the address to serve metrics on"),
  METRICS_PORT: portSchema.optional().describe("a TCP port number other than PORT"),
  DATABASE_POOL_SIZE: countSchema
    .min(3)
    .default(DEFAULT_POOL_SIZE)
    .describe("a connection count of at least 3"),
  TRUSTED_PROXY_COUNT: z.coerce
    .number()
    .int()
    .min(0)
    .default(0)
    .describe("the number of reverse proxies in front of the server"),
  SMS_REGIONS: z
    .string()
    .transform((list) => list.split(",").map((region) => region.trim()))
    .pipe(z.array(regionSchema))
    .optional()
    .describe("the comma-separated regions whose mobile numbers may receive codes, such as US,CA"),
  REQUESTS_PER_ADDRESS_PER_MINUTE: countSchema
    .default(30_000)
    .describe("the number of requests that one IP address may send to an instance in a minute"),
  CODES_PER_ADDRESS_PER_HOUR: countSchema
    .default(3_000)
    .describe("the number of one-time codes that one IP address may request in an hour"),
  CORS_ORIGIN: z.string().optional().describe("the browser origin that may call the API"),
  LOG_LEVEL: z
    .enum(["debug", "info", "warn", "error", "silent"])
    .default("info")
    .describe("debug, info, warn, error or silent"),
});

/** The settings of commands that only need the database. */
export function readDatabaseConfig(environment: Environment) {
  const settings = readSettings(databaseSettingsSchema, environment);
  return { databaseUrl: settings.DATABASE_URL, homeRegion: settings.HOME_REGION };
}

export function readConfig(environment: Environment) {
  const settings = readSettings(serverSettingsSchema, environment);
  return {
    ...readDatabaseConfig(environment),
    tokenSecret: settings.TOKEN_SECRET,
    secondaryTokenSecret: settings.SECONDARY_TOKEN_SECRET,
    hashSecret: settings.HASH_SECRET,
    host: settings.HOST,
    port: settings.PORT,
    metricsHost: settings.METRICS_HOST,
    metricsPort: settings.METRICS_PORT,
    databasePoolSize: settings.DATABASE_POOL_SIZE,
    requestsPerAddressPerMinute: settings.REQUESTS_PER_ADDRESS_PER_MINUTE,
    trustedProxyCount: settings.TRUSTED_PROXY_COUNT,
    smsRegions: settings.SMS_REGIONS ?? [settings.HOME_REGION],
    codesPerAddressPerHour: settings.CODES_PER_ADDRESS_PER_HOUR,
    corsOrigin: settings.CORS_ORIGIN,
    logLevel: settings.LOG_LEVEL,
  };
}

export type Config = ReturnType<typeof readConfig>;
