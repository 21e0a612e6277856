import { FakeSocket } from "@/dev/fakes/api/fake-socket";
import { createEventSocket } from "@/lib/events/event-socket";

const NUMBER = "+12025550143";

function connectEvents() {
  const sockets = [];
  function createSocket() {
    sockets.push(new FakeSocket());
    return sockets.at(-1);
  }
  const events = createEventSocket({ createSocket }, "http://api.test");
  events.connect();
  sockets[0].onopen();
  return { events, sockets };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test("restores the token and the subscriptions after a reconnect", () => {
  const { events, sockets } = connectEvents();
  events.setToken("token-1");
  events.addSubscription({ numbers: [NUMBER] });

  sockets[0].close();
  jest.advanceTimersByTime(1_000);
  sockets[1].onopen();

  expect(sockets[1].sentMessages).toEqual([
    { type: "authenticate", data: { token: "token-1" } },
    { type: "subscribe", data: { numbers: [NUMBER], businessIds: [] } },
  ]);
});

test("keeps a number subscribed until its last subscriber leaves", () => {
  const { events, sockets } = connectEvents();
  const unsubscribe = events.addSubscription({ numbers: [NUMBER] });
  events.addSubscription({ numbers: [NUMBER] });

  unsubscribe();

  expect(sockets[0].isSubscribedTo(NUMBER)).toBe(true);
});

test("closes the authenticated connection on sign-out", () => {
  const { events, sockets } = connectEvents();
  events.setToken("token-1");

  events.setToken(null);

  expect(sockets.map((socket) => socket.isClosed)).toEqual([true, false]);
});

test("replaces a connection that receives no heartbeat", () => {
  const { sockets } = connectEvents();

  jest.advanceTimersByTime(61_000);

  expect(sockets.map((socket) => socket.isClosed)).toEqual([true, false]);
});

test("leaves no timer after a disconnect", () => {
  const { events } = connectEvents();

  events.disconnect();

  expect(jest.getTimerCount()).toBe(0);
});
