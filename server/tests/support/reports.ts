export const SPAM_NUMBER = "+12025550190";

export function postReport(user, fields = {}) {
  return user.client.post("/reports").send({ number: SPAM_NUMBER, category: "scam", ...fields });
}

/** Reports concurrently, as `userCount` new users. */
export function reportAsNewUsers(server, userCount, fields = {}) {
  return Promise.all(
    Array.from({ length: userCount }, async () => postReport(await server.createUser(), fields).expect(201)),
  );
}

export async function getReputation(server, number = SPAM_NUMBER) {
  return (await server.guest.get(`/reputation/${encodeURIComponent(number)}`).expect(200)).body;
}
