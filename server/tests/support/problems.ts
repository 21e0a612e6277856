import { expect } from "vitest";

export function expectProblem(response, status, code) {
  expect({ status: response.status, code: response.body.code }).toEqual({ status, code });
}
