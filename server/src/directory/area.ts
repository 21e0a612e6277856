import type { Area } from "../area";
import { getBusinessRoute, searchBusinessesRoute } from "./routes";
import { businessRemovedEvent, businessUpdatedEvent } from "./schemas";

export const directoryArea: Area = {
  routes: [searchBusinessesRoute, getBusinessRoute],
  events: [businessUpdatedEvent, businessRemovedEvent],
};
