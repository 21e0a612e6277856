import Ajv from "ajv/dist/2020";
import addFormats from "ajv-formats";

import document from "../../openapi.json";

const ajv = addFormats(new Ajv({ strict: false }));

/** Every operation of openapi.json. Account deletion is last, since it ends the caller's session. */
export const operations = Object.entries(document.paths)
  .flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, operation]) => ({
      ...operation,
      method,
      path,
      name: `${method.toUpperCase()} ${path}`,
      access: operation["x-access"],
      parameters: operation.parameters ?? [],
      bodySchema: operation.requestBody?.content["application/json"]?.schema,
    })),
  )
  .sort((first, second) => Number(first.name === "DELETE /me") - Number(second.name === "DELETE /me"));

export const { schemas } = document.components;

export function resolveSchema(schema) {
  return schema.$ref ? resolveSchema(schemas[schema.$ref.split("/").at(-1)]) : schema;
}

const validatorsBySchema = new Map();

/** Returns what is wrong with `value`, or `undefined` if it matches `schema`. */
export function findSchemaViolation(schema, value) {
  if (!validatorsBySchema.has(schema)) {
    validatorsBySchema.set(schema, ajv.compile({ ...schema, components: document.components }));
  }
  const validateValue = validatorsBySchema.get(schema);
  return validateValue(value) ? undefined : ajv.errorsText(validateValue.errors);
}

/** Returns how `response` departs from the contract of `operation`, or `undefined` if it does not. */
export function findContractViolation(operation, { status, type, body }) {
  if (status === 500) return "status 500";
  const declaredResponse = operation.responses[status >= 400 ? "default" : status];
  if (!declaredResponse) return `undeclared status ${status}`;

  const jsonContent = Object.entries(declaredResponse.content ?? {}).find(([, { schema }]) => schema);
  if (!jsonContent) return undefined;
  const [expectedType, { schema }] = jsonContent;
  return type === expectedType ? findSchemaViolation(schema, body) : `status ${status} has the type ${type}`;
}

/** `input` has `parameters` by name, and `body`. */
export function sendRequest(client, operation, { parameters = {}, body } = {}) {
  const formatParameter = (name) =>
    (typeof parameters[name] === "string"
      ? parameters[name]
      : JSON.stringify(parameters[name] ?? null)
    ).toWellFormed();
  // An empty or dot segment would select another route.
  const formatSegment = (_, name) => encodeURIComponent(formatParameter(name)).replace(/^\.*$/, "x");
  const queryNames = operation.parameters
    .filter((parameter) => parameter.in === "query" && parameter.name in parameters)
    .map(({ name }) => name);

  const request = client[operation.method](operation.path.replaceAll(/\{(\w+)\}/g, formatSegment)).query(
    Object.fromEntries(queryNames.map((name) => [name, formatParameter(name)])),
  );
  return body === undefined ? request : request.type("json").send(JSON.stringify(body));
}
