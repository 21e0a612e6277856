import type { Pool } from "pg";
import { Gauge, Histogram, Registry } from "prom-client";

/** 0.8 is the app's lookup timeout. */
const DURATION_BUCKETS_SEC = [0.005, 0.01, 0.025, 0.05, 0.1, 0.25, 0.5, 0.8, 2.5, 10];

/** One instance's Prometheus metrics. Labels hold route patterns, never request data. */
export function createMetrics(pool: Pool) {
  const registry = new Registry();
  const registers = [registry];
  new Gauge({
    name: "ringwell_database_connections",
    help: "Pool connections that are busy or idle, and queries that are waiting for one",
    labelNames: ["state"],
    registers,
    collect() {
      this.set({ state: "busy" }, pool.totalCount - pool.idleCount);
      this.set({ state: "idle" }, pool.idleCount);
      this.set({ state: "waiting" }, pool.waitingCount);
    },
  });
  return {
    registry,
    requestDuration: new Histogram({
      name: "ringwell_http_request_duration_seconds",
      help: "Time from a request's headers to the end of its response",
      labelNames: ["method", "route", "status"],
      buckets: DURATION_BUCKETS_SEC,
      registers,
    }),
    openSockets: new Gauge({ name: "ringwell_open_sockets", help: "Open connections to /events", registers }),
  };
}

export type Metrics = ReturnType<typeof createMetrics>;
