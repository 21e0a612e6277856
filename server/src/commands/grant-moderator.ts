import { readDatabaseConfig } from "../config/config";
import { OperatorError, runCommand } from "../config/operator-error";
import { runWithMigratedDatabase } from "../database/migrate";
import { grantModeratorRole, revokeModeratorRole } from "../moderation/roles";
import { parseValidNumber } from "../numbers/phone-number";

const REVOKE_OPTION = "--revoke";

await runCommand(async () => {
  const commandArguments = process.argv.slice(2);
  const isRevocation = commandArguments.includes(REVOKE_OPTION);
  const numberText = commandArguments.filter((argument) => argument !== REVOKE_OPTION).join(" ");
  if (!numberText) throw new OperatorError(`Usage: npm run grant:moderator -- NUMBER [${REVOKE_OPTION}]`);

  const { databaseUrl, homeRegion } = readDatabaseConfig(process.env);
  const number = parseValidNumber(numberText, homeRegion)?.number;
  if (!number) throw new OperatorError(`NUMBER must be a full phone number, received "${numberText}".`);

  await runWithMigratedDatabase(databaseUrl, (database) =>
    isRevocation
      ? revokeModeratorRole(database, number)
      : grantModeratorRole({ database, getCurrentTime: () => new Date() }, number),
  );
  console.log(`${number} is ${isRevocation ? "no longer" : "now"} a moderator.`);
});
