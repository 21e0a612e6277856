import { startDirectoryServer } from "../directory/support";

/** Starts a server with one verified business and a moderator. */
export async function startModerationServer() {
  const server = await startDirectoryServer([{ verified: true }]);
  const [business] = await server.searchBusinesses();
  const moderator = await server.createUser({ role: "moderator" });

  /** Sends an edit as `author`, by default a new user. `businessId: null` proposes a new listing. */
  async function proposeEdit(proposed, { author, businessId = business.id } = {}) {
    const { client } = author ?? (await server.createUser());
    server.advanceTime({ seconds: 1 });
    return client.post("/directory-edits").send({ businessId, proposed });
  }

  async function proposeThreeTimes(proposed, options) {
    for (let count = 0; count < 3; count += 1) await proposeEdit(proposed, options);
  }

  const readQueue = async () => (await moderator.client.get("/moderation/queue").expect(200)).body.items;

  async function decideFirstItem(decision, note?) {
    const [{ id }] = await readQueue();
    return (await moderator.client.post(`/moderation/${id}`).send({ decision, note }).expect(200)).body;
  }

  return {
    ...server,
    business,
    moderator,
    proposeEdit,
    proposeThreeTimes,
    readQueue,
    decideFirstItem,
    readBusiness: () => server.getBusiness(business.id),
  };
}

export const NEW_LISTING = {
  name: "Slack Tide",
  number: "415 555 0170",
  category: "cafe",
  lat: 37.7,
  lon: -122.4,
};
