import { randomUUID } from "node:crypto";

import { inject, onTestFinished } from "vitest";

import { createDatabaseIfMissing, dropDatabase, replaceDatabaseName } from "../../dev/databases";

/** Creates an empty, migrated database for the current test, and returns its URL. */
export async function createTestDatabase() {
  const templateUrl = inject("templateUrl");
  const databaseUrl = replaceDatabaseName(templateUrl, `ringwell_test_${randomUUID()}`);
  await createDatabaseIfMissing(databaseUrl, templateUrl);
  onTestFinished(() => dropDatabase(databaseUrl));
  return databaseUrl;
}
