import { expect, test } from "vitest";

import { downloadText } from "../../src/today/download";
import { startUpstreamServer } from "../support/upstream-server";

test.each([
  { failure: "never answers", handleRequest: () => {} },
  {
    failure: "stops in the middle of the body",
    handleRequest: (_request, response) => response.write("<rss>"),
  },
])("times out on a feed that $failure", async ({ handleRequest }) => {
  const url = await startUpstreamServer(handleRequest);

  await expect(downloadText(url, 300)).rejects.toMatchObject({ name: "TimeoutError" });
});
