// The child process of heartbeat.test.ts: an instance whose job `sample` never ends.
import { createDevDependencies } from "../../dev/dependencies";
import { readConfig } from "../../src/config/config";
import { startWorker } from "../../src/jobs/worker";
import { startServer } from "../../src/server";

const dependencies = await createDevDependencies(readConfig(process.env));
await startWorker(dependencies, [{ name: "sample", run: () => new Promise(() => {}) }]);
const { url } = await startServer(dependencies);
dependencies.logger.info({ url }, "Listening");
