import { deflateSync } from "node:zlib";

import Pbf from "pbf";

import type { OsmElement } from "../../src/directory/import/osm-blocks";

/* Field numbers follow https://wiki.openstreetmap.org/wiki/PBF_Format. */

const ELEMENT_TYPES = ["node", "way", "relation"] as const;
const GROUP_FIELD_NUMBERS = { node: 1, way: 3, relation: 4 };
const UNITS_PER_DEGREE = 1e7;

function encodeMessage(writeFields: (pbf: Pbf) => void): Uint8Array {
  const pbf = new Pbf();
  writeFields(pbf);
  return pbf.finish();
}

function encodeFileBlock(type: "OSMHeader" | "OSMData", content: Uint8Array): Buffer {
  const blob = encodeMessage((pbf) => {
    pbf.writeVarintField(2, content.length);
    pbf.writeBytesField(3, deflateSync(content));
  });
  const header = encodeMessage((pbf) => {
    pbf.writeStringField(1, type);
    pbf.writeVarintField(3, blob.length);
  });
  const headerLength = Buffer.alloc(4);
  headerLength.writeUInt32BE(header.length);
  return Buffer.concat([headerLength, header, blob]);
}

function calculateDeltas(values: number[]): number[] {
  return values.map((value, index) => value - (values[index - 1] ?? 0));
}

function encodeElement(element: OsmElement, getStringIndex: (text?: string) => number): Uint8Array {
  return encodeMessage((pbf) => {
    if (element.type === "node") pbf.writeSVarintField(1, element.id);
    else pbf.writeVarintField(1, element.id);
    pbf.writePackedVarint(2, Object.keys(element.tags ?? {}).map(getStringIndex));
    pbf.writePackedVarint(3, Object.values(element.tags ?? {}).map(getStringIndex));

    if (element.type === "node") {
      pbf.writeSVarintField(8, Math.round(element.lat * UNITS_PER_DEGREE));
      pbf.writeSVarintField(9, Math.round(element.lon * UNITS_PER_DEGREE));
    } else if (element.type === "way") {
      pbf.writePackedSVarint(8, calculateDeltas(element.refs));
    } else {
      pbf.writePackedVarint(
        8,
        element.members.map(() => getStringIndex("outer")),
      );
      pbf.writePackedSVarint(9, calculateDeltas(element.members.map(({ ref }) => ref)));
      pbf.writePackedVarint(
        10,
        element.members.map(({ type }) => ELEMENT_TYPES.indexOf(type)),
      );
    }
  });
}

export function encodeOsmHeader(): Buffer {
  return encodeFileBlock(
    "OSMHeader",
    encodeMessage((pbf) => pbf.writeStringField(4, "OsmSchema-V0.6")),
  );
}

export function encodeOsmBlock(elements: OsmElement[]): Buffer {
  const stringIndexes = new Map([["", 0]]);
  const getStringIndex = (text = "") => {
    const index = stringIndexes.get(text) ?? stringIndexes.size;
    stringIndexes.set(text, index);
    return index;
  };
  const groups = ELEMENT_TYPES.map((type) =>
    encodeMessage((pbf) => {
      for (const element of elements.filter((candidate) => candidate.type === type)) {
        pbf.writeBytesField(GROUP_FIELD_NUMBERS[type], encodeElement(element, getStringIndex));
      }
    }),
  );
  const stringTable = encodeMessage((pbf) =>
    stringIndexes.forEach((_, text) => pbf.writeStringField(1, text)),
  );
  const block = encodeMessage((pbf) => {
    pbf.writeBytesField(1, stringTable);
    for (const group of groups) pbf.writeBytesField(2, group);
  });
  return encodeFileBlock("OSMData", block);
}

/** Returns a complete .osm.pbf file of one block. */
export function encodeOsmFile(elements: OsmElement[]): Buffer {
  return Buffer.concat([encodeOsmHeader(), encodeOsmBlock(elements)]);
}
