import fc from "fast-check";

import { adjustFraming, calculateCropRect, CENTERED_FRAMING } from "@/lib/themes/crop";

const photo = { width: 4000, height: 3200 };

test("starts with the largest centred 9:16 region", () => {
  expect(calculateCropRect(photo, CENTERED_FRAMING)).toEqual({
    originX: 1100,
    originY: 0,
    width: 1800,
    height: 3200,
  });
});

test("moves the region left when the photo is dragged right", () => {
  expect(calculateCropRect(photo, adjustFraming(photo, CENTERED_FRAMING, { x: 0.5 })).originX).toBe(200);
});

test("halves the region at twice the zoom", () => {
  const framing = adjustFraming(photo, CENTERED_FRAMING, { scale: 2 });

  expect(calculateCropRect(photo, framing)).toEqual({
    originX: 1550,
    originY: 800,
    width: 900,
    height: 1600,
  });
});

test("keeps the region inside any photo after any gestures", () => {
  const side = fc.integer({ min: 1, max: 12_000 });
  const distance = fc.double({ min: -5, max: 5, noNaN: true });
  const change = fc.record({
    x: distance,
    y: distance,
    scale: fc.double({ min: 0.1, max: 10, noNaN: true }),
  });

  fc.assert(
    fc.property(fc.record({ width: side, height: side }), fc.array(change), (size, changes) => {
      const framing = changes.reduce((current, next) => adjustFraming(size, current, next), CENTERED_FRAMING);
      const { originX, originY, width, height } = calculateCropRect(size, framing);

      expect(
        Math.min(originX, originY, size.width - originX - width, size.height - originY - height),
      ).toBeGreaterThanOrEqual(0);
    }),
  );
});
