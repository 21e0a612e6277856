import { createReadStream } from "node:fs";
import { finished } from "node:stream/promises";

import { OSMTransform } from "osm-pbf-parser-node";

import { OperatorError } from "../../config/operator-error";

export type OsmTags = Record<string, string | undefined>;

export type OsmElement = { id: number; tags?: OsmTags } & (
  | { type: "node"; lat: number; lon: number }
  | { type: "way"; refs: number[] }
  | { type: "relation"; members: { type: OsmElement["type"]; ref: number }[] }
);

/** Streams the elements of an .osm.pbf file, one block of some thousands at a time. */
export async function* readOsmBlocks(path: string, withTags: boolean): AsyncGenerator<OsmElement[]> {
  const parser = new OSMTransform({ withTags });
  try {
    // The parser throws synchronously on damaged input, which would be uncatchable inside a pipe.
    for await (const chunk of createReadStream(path)) {
      parser.write(chunk);
      for (let block = parser.read(); block; block = parser.read()) yield block;
    }
    await finished(parser.end().resume());
  } catch (error) {
    const { syscall, message } = error as NodeJS.ErrnoException;
    const problem = syscall ? `cannot be read: ${message}` : "is not a complete .osm.pbf file.";
    throw new OperatorError(`${path} ${problem}`, { cause: error });
  }
}
