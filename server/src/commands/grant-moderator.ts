import { readDatabaseConfig } from "../config/config";
import { OperatorError, runCommand } from "../config/operator-error";
import { connectDatabase } from "../database/connection";
import { migrateDatabase } from "../database/migrate";
import { setUserRole } from "../moderation/roles";
import { parseValidNumber } from "../numbers/phone-number";

const REVOKE_OPTION = "--revoke";

await runCommand(async () => {
  const commandArguments = process.argv.slice(2);
  const role = commandArguments.includes(REVOKE_OPTION) ? "user" : "moderator";
  const numberText = commandArguments.filter((argument) => argument !== REVOKE_OPTION).join(" ");
  if (!numberText) throw new OperatorError(`Usage: npm run grant:moderator -- NUMBER [${REVOKE_OPTION}]`);

  const { databaseUrl, homeRegion } = readDatabaseConfig(process.env);
  const number = parseValidNumber(numberText, homeRegion)?.number;
  if (!number) throw new OperatorError(`NUMBER must be a full phone number, received "${numberText}".`);

  const database = await connectDatabase(databaseUrl);
  await migrateDatabase(database);
  await setUserRole({ database, getCurrentTime: () => new Date() }, number, role).finally(() =>
    database.$client.end(),
  );
  console.log(`${number} now has the role ${role}.`);
});
