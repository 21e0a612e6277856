import cors from "cors";
import express, { type Express } from "express";
import helmet, { type HelmetOptions } from "helmet";

import type { Dependencies } from "./dependencies";
import { createErrorHandler } from "./http/error-handler";
import { jsonBodyHandlers } from "./http/json-body";
import { ProblemError } from "./http/problem";
import { createRequestLog, REQUEST_ID_HEADER } from "./http/request-log";
import type { Metrics } from "./metrics/metrics";
import { createAddressLimiter } from "./rate-limits/address-limit";
import { routes } from "./registry";

/** Headers that only govern the display of HTML pages are left out, since no route serves one. */
const HELMET_OPTIONS: HelmetOptions = {
  contentSecurityPolicy: {
    useDefaults: false,
    directives: { defaultSrc: "'none'", frameAncestors: "'none'" },
  },
  crossOriginOpenerPolicy: false,
  crossOriginResourcePolicy: { policy: "cross-origin" },
  originAgentCluster: false,
  referrerPolicy: false,
  xDnsPrefetchControl: false,
  xDownloadOptions: false,
  xFrameOptions: false,
  xPermittedCrossDomainPolicies: false,
  xXssProtection: false,
};

function convertToExpressPath(openApiPath: string): string {
  return openApiPath.replaceAll(/\{(\w+)\}/g, ":$1");
}

export function createApp(dependencies: Dependencies, metrics: Metrics): Express {
  const { config, logger } = dependencies;
  const app = express();
  app.set("trust proxy", config.trustedProxyCount);
  app.set("etag", false);
  app.use(createRequestLog(logger, metrics));
  app.use(helmet(HELMET_OPTIONS));
  if (config.corsOrigin) {
    app.use(
      cors({ origin: config.corsOrigin, exposedHeaders: ["Date", "ETag", "Retry-After", REQUEST_ID_HEADER] }),
    );
  }
  const countRequest = createAddressLimiter("requests-per-address", config.requestsPerAddressPerMinute);
  app.use((request, _response, next) => void countRequest(request).then(() => next(), next));

  for (const { contract, createRequestHandler } of routes) {
    const bodyParsers = contract.body ? jsonBodyHandlers : [];
    app[contract.method](
      convertToExpressPath(contract.path),
      ...bodyParsers,
      createRequestHandler(dependencies),
    );
  }

  app.use(() => {
    throw new ProblemError(404, "not_found", "No endpoint has this method and path");
  });
  app.use(createErrorHandler(logger));
  return app;
}
