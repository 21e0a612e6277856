import getPort from "get-port";
import { expect, test } from "vitest";

import { devEnvironment } from "../../dev/environment";
import { createAuthGateways } from "../../src/auth/gateways";
import { readConfig } from "../../src/config/config";
import { connectDatabase } from "../../src/database/connection";

test.each([
  { name: "DATABASE_URL", value: undefined },
  { name: "DATABASE_URL", value: "mysql://localhost/ringwell" },
  { name: "TOKEN_SECRET", value: "short" },
  { name: "HASH_SECRET", value: "" },
  { name: "HOME_REGION", value: "USA" },
  { name: "SMS_REGIONS", value: "US,XX" },
  { name: "PORT", value: "http" },
])("says in one line what to set when $name is $value", ({ name, value }) => {
  expect(() => readConfig({ ...devEnvironment, [name]: value })).toThrow(
    new RegExp(`^Set ${name} to [^\\n]+$`),
  );
});

test("requires the SMSC's settings", () => {
  expect(() => createAuthGateways({})).toThrow(/^Set SMPP_URL .* Set SMPP_SYSTEM_ID .* Set SMPP_PASSWORD /);
});

test("refuses a sender name that an SMS cannot hold", () => {
  expect(() => createAuthGateways({ SMPP_SOURCE_ADDRESS: "Ringwell Mobile" })).toThrow(
    "Set SMPP_SOURCE_ADDRESS",
  );
});

test("sends codes to the home region by default", () => {
  expect(readConfig({ ...devEnvironment, HOME_REGION: "KR" }).smsRegions).toEqual(["KR"]);
});

test("names an unreachable database without its password", async () => {
  const host = `127.0.0.1:${await getPort()}`;

  const error = await connectDatabase(`postgresql://user:hunter2@${host}/ringwell`).catch(
    (failure) => failure,
  );

  expect(error.message).toContain(`Cannot connect to PostgreSQL at ${host}/ringwell`);
  expect(error.message).not.toContain("hunter2");
});
