import express, { type Express } from "express";
import { collectDefaultMetrics } from "prom-client";

import type { Metrics } from "./metrics";

/** Serves `/metrics`, with Node's process metrics added. It has no authentication, so it gets its own port. */
export function createMetricsApp({ registry }: Metrics): Express {
  collectDefaultMetrics({ register: registry });
  return express().get("/metrics", async (_request, response) => {
    response.type(registry.contentType).send(await registry.metrics());
  });
}
