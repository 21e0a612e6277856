import { createFakeSip } from "@/dev/fakes/operator/sip";
import { createSipConnection } from "@/lib/sip/connection";

const MINUTE_MS = 60_000;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function createConnection() {
  const sip = createFakeSip();
  let issuedCount = 0;
  const fetchCredentials = jest.fn(async () => ({ username: `user-${++issuedCount}`, expiresInSec: 3_600 }));
  const connection = createSipConnection(sip, fetchCredentials);
  return { sip, fetchCredentials, connection, getUsername: () => sip.store.getState().credentials?.username };
}

test("keeps its credentials for the first half of their lifetime", async () => {
  const { connection, getUsername } = createConnection();
  connection.connect();

  await jest.advanceTimersByTimeAsync(29 * MINUTE_MS);

  expect(getUsername()).toBe("user-1");
});

test("registers with new credentials before the old ones expire", async () => {
  const { connection, getUsername } = createConnection();
  connection.connect();

  await jest.advanceTimersByTimeAsync(32 * MINUTE_MS);

  expect(getUsername()).toBe("user-2");
});

test("stays registered when a renewal cannot reach the server", async () => {
  const { connection, fetchCredentials } = createConnection();
  connection.connect();
  fetchCredentials.mockRejectedValue(new Error("offline"));

  await jest.advanceTimersByTimeAsync(32 * MINUTE_MS);

  expect(connection.store.getState().status).toBe("registered");
});

test("replaces credentials that the gateway refused", async () => {
  const { sip, connection, getUsername } = createConnection();
  sip.store.setState({ registrationResult: "refused" });
  connection.connect();

  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  expect(getUsername()).toBe("user-2");
});

test("does not register with credentials that arrive after a disconnect", async () => {
  const { sip, connection } = createConnection();
  connection.connect();

  connection.disconnect();
  await jest.advanceTimersByTimeAsync(5 * MINUTE_MS);

  expect(sip.store.getState().registrationCount).toBe(0);
});

test("times out after waiting 8 seconds for a registration", async () => {
  const { connection, fetchCredentials } = createConnection();
  fetchCredentials.mockReturnValue(new Promise(() => {}));
  connection.connect();

  const result = connection.getRegisteredUserAgent().catch((error) => error);
  await jest.advanceTimersByTimeAsync(8_000);

  expect((await result).message).toContain('is "connecting"');
});
