import type { Connection } from "@/dev/fakes/common/network";
import type { ServerEvent } from "@/lib/api/types";

import { FakeSocket } from "./fake-socket";

export interface FakeRequest<Body = unknown> {
  /** The method and the decoded path, such as `GET /reputation/+12025550173`. */
  target: string;
  params: Record<string, string>;
  query: Record<string, string>;
  body: Body;
  token: string | null;
}

/** Returns the JSON body, `undefined` for a 204, or a `Response` such as `createProblem`'s. */
type FakeHandler<Body> = (request: FakeRequest<Body>) => unknown;

export function createProblem(status: number, code: string): Response {
  const headers = { "Content-Type": "application/problem+json" };
  return new Response(JSON.stringify({ title: code, status, code, detail: code }), { status, headers });
}

function convertToResponse(result: unknown): Response {
  if (result instanceof Response) return result;
  if (result === undefined) return new Response(null, { status: 204 });
  return new Response(JSON.stringify(result), { headers: { "Content-Type": "application/json" } });
}

/** An in-memory HTTP and WebSocket server for screen tests. A route without a handler is a 404. */
export function createFakeServer() {
  const routes: { pattern: RegExp; handler: FakeHandler<never> }[] = [];
  const requests: FakeRequest[] = [];
  const sockets: FakeSocket[] = [];
  let isReachable = true;

  const listOpenSockets = () => sockets.filter((socket) => !socket.isClosed);

  const connection: Connection = {
    async fetch(request) {
      if (!isReachable) throw new TypeError("Network request failed");
      const url = new URL(request.url);
      const target = `${request.method} ${decodeURIComponent(url.pathname)}`;
      const route = routes.findLast(({ pattern }) => pattern.test(target));
      const bodyText = await request.text();
      const fakeRequest = {
        target,
        params: { ...route?.pattern.exec(target)?.groups },
        query: Object.fromEntries(url.searchParams),
        body: (bodyText ? JSON.parse(bodyText) : undefined) as never,
        token: request.headers.get("Authorization")?.replace("Bearer ", "") ?? null,
      };
      requests.push(fakeRequest);
      return route ? convertToResponse(await route.handler(fakeRequest)) : createProblem(404, "not_found");
    },
    createSocket() {
      const socket = new FakeSocket();
      sockets.push(socket);
      void Promise.resolve().then(() => (isReachable ? socket.onopen?.() : socket.close()));
      return socket as unknown as WebSocket;
    },
  };

  return {
    connection,
    requests,
    listOpenSockets,
    /** `route` is a method and an OpenAPI path, such as `GET /reputation/{number}`. A later handler wins. */
    setHandler<Body>(route: string, handler: FakeHandler<Body>): void {
      routes.push({ pattern: new RegExp(`^${route.replace(/\{(\w+)\}/g, "(?<$1>[^/]+)")}$`), handler });
    },
    sendEvent: (event: ServerEvent) => listOpenSockets().forEach((socket) => socket.receiveEvent(event)),
    setReachable(nextIsReachable: boolean): void {
      isReachable = nextIsReachable;
      if (!isReachable) listOpenSockets().forEach((socket) => socket.close());
    },
  };
}

export type FakeServer = ReturnType<typeof createFakeServer>;
