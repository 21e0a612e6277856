import { encode } from "@googlemaps/polyline-codec";

import { renderApp } from "../support/render-app";

export const DENTIST = {
  id: "dentist-id",
  name: "Harbor Dental",
  number: "+14155550126",
  category: "dentist",
  address: "141 Pine Street",
  lat: 37.7954,
  lon: -122.3988,
  verified: true,
  isFromOpenStreetMap: false,
  updatedAt: "2027-01-04T10:00:00.000Z",
};

/** From the fake phone's position, 200 m north and then 200 m west. */
const DIRECTIONS = {
  distanceM: 400,
  durationS: 300,
  polyline: encode([
    [37.7936, -122.3965],
    [37.7954, -122.3965],
    [37.7954, -122.3988],
  ]),
  steps: [
    { instruction: "Walk north", maneuver: "depart", distanceM: 200, durationS: 150, pointIndex: 0 },
    {
      instruction: "Turn left onto Pine Street",
      maneuver: "left",
      distanceM: 200,
      durationS: 150,
      pointIndex: 1,
    },
    {
      instruction: "Your destination is on the right",
      maneuver: "arrive",
      distanceM: 0,
      durationS: 0,
      pointIndex: 2,
    },
  ],
};

export function createPage(items) {
  return { items, nextCursor: null };
}

/** Renders the app on a fake API that lists `DENTIST`. `handlers` adds or replaces routes. */
export async function renderDirectory({ handlers = {}, prepare = (_phone) => {}, ...options } = {}) {
  const phone = await renderApp({
    ...options,
    prepare(fakes) {
      const routes = {
        "GET /businesses": () => createPage([DENTIST]),
        "GET /businesses/{id}": () => DENTIST,
        "GET /route": () => DIRECTIONS,
        ...handlers,
      };
      for (const [route, handler] of Object.entries(routes)) fakes.api.setHandler(route, handler);
      return prepare(fakes);
    },
  });
  return {
    ...phone,
    listRequests: (target) => phone.api.requests.filter((request) => request.target === target),
  };
}
