import type { ClientMessage, MessageContract } from "./events/event";
import type { Route } from "./http/route";
import type { Job } from "./jobs/job";

/** What one directory of `src/` adds to the server. */
export interface Area {
  routes?: Route[];
  jobs?: Job[];
  /** Events that the area publishes on `/events`. */
  events?: MessageContract[];
  /** Messages that the area accepts on `/events`. */
  messages?: ClientMessage[];
}
