import type { Environment } from "../src/config/settings";

/** The process environment over the development defaults. */
export const devEnvironment = {
  DATABASE_URL: "postgresql://postgres:postgres@localhost:5432/ringwell_dev",
  TOKEN_SECRET: "development-only-token-secret-0000",
  HASH_SECRET: "development-only-hash-secret-00000",
  HOST: "127.0.0.1",
  CORS_ORIGIN: "*",
  // Tests and benchmarks send every request from one address.
  REQUESTS_PER_ADDRESS_PER_MINUTE: "100000000",
  CODES_PER_ADDRESS_PER_HOUR: "1000000",
  LOG_LEVEL: "warn",
  ...process.env,
} satisfies Environment;
