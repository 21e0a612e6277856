/**
 * The area that every item's texture covers, as [left, top, width, height] in face space: the origin lies
 * between the eyes, x runs along the eye line, y points to the chin, and the unit is the eye distance.
 * The `viewBox` of each SVG in assets/ar-items/sources/ is this area times 100.
 */
export const AR_ITEM_BOUNDS = [-2.6, -3.3, 5.2, 5.2];
