import { createTodayGateways } from "../../src/today/gateways";
import { refreshFeeds } from "../../src/today/refresh-feeds";
import { startTestServer } from "../support/test-server";
import { startUpstreamServer } from "../support/upstream-server";

/**
 * Starts a server whose real Today gateways read from a loopback upstream, and runs the feed job once.
 * `bodies` maps the paths `/v1/forecast`, `/news`, `/more-news` and `/music` to a body or a request handler.
 * Other paths answer 503.
 */
export async function startTodayServer(bodies) {
  const upstreamRequests = [];
  const upstreamUrl = await startUpstreamServer((request, response) => {
    const url = new URL(request.url, "http://upstream");
    upstreamRequests.push(url);
    const body = bodies[url.pathname];
    if (typeof body === "function") body(response);
    else response.writeHead(body ? 200 : 503).end(body);
  });
  const server = await startTestServer({
    environment: { LOG_LEVEL: "silent" },
    ...createTodayGateways({
      OPEN_METEO_URL: upstreamUrl,
      NEWS_FEED_URLS: `${upstreamUrl}/news ${upstreamUrl}/more-news`,
      MUSIC_FEED_URLS: `${upstreamUrl}/music`,
    }),
  });
  await refreshFeeds(server.dependencies);

  /** Returns the cards of `GET /today` by their kind. */
  async function getCards(query = { lat: 37.79, lon: -122.41 }) {
    const { body } = await server.guest.get("/today").query(query).expect(200);
    return Object.fromEntries(body.cards.map((card) => [card.kind, card]));
  }

  return { ...server, upstreamRequests, getCards };
}
