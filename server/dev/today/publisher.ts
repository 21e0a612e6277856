import { once } from "node:events";
import type { AddressInfo } from "node:net";
import { fileURLToPath } from "node:url";

import cors from "cors";
import express from "express";

import { SAMPLE_ARTICLES } from "./sample-content";
import { createSampleMusicFeed, createSampleNewsFeed } from "./sample-feeds";
import { createSampleForecast } from "./sample-forecast";

export const SAMPLE_MEDIA_DIRECTORY = fileURLToPath(new URL("media", import.meta.url));

/** Stands in for the operator's Open-Meteo instance and feed publishers, and returns its URL. */
export async function startSamplePublisher(host: string): Promise<string> {
  const server = express()
    .use(cors())
    .use("/media", express.static(SAMPLE_MEDIA_DIRECTORY))
    .get("/v1/forecast", (request, response) => {
      response.json(createSampleForecast(Number(request.query.longitude), new Date()));
    })
    .get("/news/:feed", (request, response) => {
      response.type("xml").send(createSampleNewsFeed(request.params.feed, new Date()));
    })
    .get("/music", (_request, response) => {
      response.type("xml").send(createSampleMusicFeed());
    })
    .get("/articles/:index", (request, response) => {
      response.type("text").send(SAMPLE_ARTICLES[Number(request.params.index)]?.title);
    })
    .listen(0, host)
    .unref();
  await once(server, "listening");
  return `http://${host}:${(server.address() as AddressInfo).port}`;
}
