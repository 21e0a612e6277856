const mockReadExport = jest.fn();

jest.mock("jssip", () => new Proxy({}, { get: (_target, name) => mockReadExport(name) }));

// Metro inlines each import at its uses, so JsSIP loads at start-up only if a top-level statement uses it.
test("loading the adapter uses no export of JsSIP", () => {
  jest.requireActual("@/adapters/operator/jssip-service");

  expect(mockReadExport).not.toHaveBeenCalled();
});
