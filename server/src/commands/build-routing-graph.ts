import { OperatorError, runCommand } from "../config/operator-error";
import { resolveArgumentPath } from "../imports/argument-path";
import { buildRoutingGraph } from "../maps/routing/graph";

await runCommand(async () => {
  const [extractArgument, outputArgument, ...extraArguments] = process.argv.slice(2);
  if (!extractArgument || !outputArgument || extraArguments.length > 0) {
    throw new OperatorError("Usage: npm run build:routing-graph -- FILE.osm.pbf OUTPUT_DIRECTORY");
  }
  const outputDirectory = resolveArgumentPath(outputArgument);
  await buildRoutingGraph(resolveArgumentPath(extractArgument), outputDirectory, { isVerbose: true });
  console.log(`Built the graph. Start the server with ROUTING_GRAPH_DIRECTORY=${outputDirectory}`);
});
