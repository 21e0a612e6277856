import { randomUUID } from "node:crypto";

import { dropDatabase, replaceDatabaseName } from "../../dev/databases";
import { createMigratedDatabase } from "../../dev/dependencies";
import { devEnvironment } from "../../dev/environment";

/** Migrates one template database, which each test copies. */
export default async function createTemplateDatabase(project) {
  const templateUrl = replaceDatabaseName(devEnvironment.DATABASE_URL, `ringwell_template_${randomUUID()}`);
  await createMigratedDatabase(templateUrl);
  project.provide("templateUrl", templateUrl);
  return () => dropDatabase(templateUrl);
}
