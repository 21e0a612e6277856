import { readDatabaseConfig } from "../config/config";
import { runCommand } from "../config/operator-error";
import { connectDatabase } from "../database/connection";
import { migrateDatabase } from "../database/migrate";

await runCommand(async () => {
  const database = await connectDatabase(readDatabaseConfig(process.env).databaseUrl);
  await migrateDatabase(database);
  await database.$client.end();
  console.log("The database schema is up to date.");
});
