import type { Logger } from "pino";

import type { Config } from "./config/config";
import type { Database } from "./database/connection";
import type { Gateways } from "./gateways";

export type Dependencies = Gateways & {
  config: Config;
  database: Database;
  logger: Logger;
  getCurrentTime(): Date;
};
