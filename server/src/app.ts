import cors from "cors";
import express, { type Express } from "express";
import helmet from "helmet";

import type { Dependencies } from "./dependencies";
import { createErrorHandler } from "./http/error-handler";
import { ProblemError } from "./http/problem";
import { createRequestLog } from "./http/request-log";
import { routes } from "./registry";

const MAX_JSON_BODY_SIZE = "32kb";

function convertToExpressPath(openApiPath: string): string {
  return openApiPath.replaceAll(/\{(\w+)\}/g, ":$1");
}

export function createApp(dependencies: Dependencies): Express {
  const { config, logger } = dependencies;
  const app = express();
  app.set("trust proxy", config.trustedProxyCount);
  app.set("etag", false);
  app.use(createRequestLog(logger));
  app.use(helmet({ crossOriginResourcePolicy: { policy: "cross-origin" } }));
  if (config.corsOrigin)
    app.use(cors({ origin: config.corsOrigin, exposedHeaders: ["ETag", "Retry-After"] }));

  const parseJson = express.json({ limit: MAX_JSON_BODY_SIZE });
  for (const { contract, createRequestHandler } of routes) {
    const bodyParsers = contract.body ? [parseJson] : [];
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
