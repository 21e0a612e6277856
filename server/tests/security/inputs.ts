import fc from "fast-check";

import { encodeCursor } from "../../src/http/cursor";
import { resolveSchema } from "./openapi";

export const SEED = 20_270_111;
export const SAMPLE_NUMBER = "+12025550197";
export const SAMPLE_TEXT = "Marzipan";
export const SAMPLE_CODE = "864209";
export const SAMPLE_COORDINATES = { lat: 37.789123, lon: -122.401987 };

const SAMPLE_ID = "3f2b8c1e-7a4d-4e9b-8c6f-1d2e3f4a5b6c";
const { lat, lon } = SAMPLE_COORDINATES;
const SAMPLES_BY_NAME = {
  code: SAMPLE_CODE,
  lat,
  lon,
  from: `${lat},${lon}`,
  to: "37.7841,-122.4075",
  cursor: "",
};

const badScalar = fc.oneof(
  fc.constantFrom(
    "",
    " ",
    "\0",
    "a\0b",
    "\uD800",
    "%",
    "_",
    "\\",
    "'; select 1 --",
    "a & | !(",
    "__proto__",
    "😀",
  ),
  fc.constantFrom(
    "0000-01-01T00:00:00Z",
    "9999-12-31T23:59:59-23:59",
    "NaN",
    "1e999",
    "1e-400",
    "91,181",
    "911",
  ),
  fc.constantFrom(null, true, 0, -1, 0.5, 2 ** 31, 2 ** 53, 1e308, 5e-324, "x".repeat(1_000), SAMPLE_ID),
  fc.string({ unit: "binary", maxLength: 30 }),
);
const badValue = fc.oneof(
  { arbitrary: badScalar, weight: 4 },
  { arbitrary: fc.jsonValue({ maxDepth: 3 }), weight: 1 },
);

/** Cursors that decode, in the shapes that routes use, with positions that no page produced. */
const forgedCursor = fc
  .oneof(
    fc.tuple(
      fc.constantFrom("0000-01-01T00:00:00Z", "9999-12-31T23:59:59-23:59", 2 ** 53, 1e308, "\0"),
      fc.constant(SAMPLE_ID),
    ),
    fc.record({
      isCorrected: fc.boolean(),
      tierIndex: fc.nat(9),
      sortKey: badScalar,
      id: fc.constant(SAMPLE_ID),
    }),
    badValue,
  )
  .map(encodeCursor);

function createValidString(schema, name, ids) {
  if (schema.format === "uuid") return fc.constantFrom(...ids);
  if (schema.format === "date-time") return fc.constant("2027-01-01T00:00:00Z");
  if (/number/i.test(name)) return fc.constant(SAMPLE_NUMBER);
  if (name in SAMPLES_BY_NAME) return fc.constant(String(SAMPLES_BY_NAME[name]));
  return schema.pattern ? fc.stringMatching(new RegExp(schema.pattern)) : fc.constant(SAMPLE_TEXT);
}

function createValidValue(schema, name, options) {
  const alternatives = schema.anyOf ?? schema.oneOf;
  if (alternatives) return fc.oneof(...alternatives.map((item) => createValue(item, name, options)));
  if (schema.enum || "const" in schema) return fc.constantFrom(...(schema.enum ?? [schema.const]));

  switch (schema.type) {
    case "object": {
      const entries = Object.entries(schema.properties ?? {});
      const fields = Object.fromEntries(
        entries.map(([key, field]) => [key, createValue(field, key, options)]),
      );
      return fc.record(fields, options.includesBadValues ? { requiredKeys: schema.required ?? [] } : {});
    }
    case "array":
      return fc.array(createValue(schema.items, name, options), { maxLength: 3 });
    case "string":
      return createValidString(schema, name, options.ids);
    case "integer":
    case "number":
      return options.includesBadValues
        ? fc.constantFrom(schema.minimum ?? 0, schema.maximum ?? 2 ** 53)
        : fc.constant(SAMPLES_BY_NAME[name] ?? schema.maximum ?? 1);
    default:
      return schema.type === "boolean" ? fc.boolean() : fc.constant(null);
  }
}

/** Values for `schema` whose UUIDs are among `ids`. With `includesBadValues`, any part may be replaced. */
export function createValue(schema, name, { ids = [SAMPLE_ID], includesBadValues = false } = {}) {
  const validValue = createValidValue(resolveSchema(schema), name, { ids, includesBadValues });
  if (!includesBadValues) return validValue;
  if (name === "cursor") return fc.oneof(forgedCursor, badValue);
  return fc.oneof({ arbitrary: validValue, weight: 3 }, { arbitrary: badValue, weight: 1 });
}

/** Inputs for `sendRequest`. */
export function createInput({ parameters, bodySchema }, options = {}) {
  const fields = Object.fromEntries(
    parameters.map(({ name, schema }) => [name, createValue(schema, name, options)]),
  );
  const requiredKeys = parameters
    .filter(({ name, required }) => required || (!options.includesBadValues && name !== "cursor"))
    .map(({ name }) => name);
  return fc.record({
    parameters: fc.record(fields, { requiredKeys }),
    body: bodySchema ? createValue(bodySchema, "body", options) : fc.constant(undefined),
  });
}

export function createValidInput(operation, ids?) {
  return fc.sample(createInput(operation, { ids }), { seed: SEED, numRuns: 1 })[0];
}
