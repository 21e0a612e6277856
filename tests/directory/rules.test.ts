import { isSearchableDialString } from "@/lib/directory/businesses";
import { CATEGORY_GROUP_NAMES, getCategoryDetails, listCategories } from "@/lib/directory/categories";
import { describeChanges } from "@/lib/directory/changes";
import { findKnownCategory } from "@/server/src/directory/categories";

test.each([
  { dialString: "4155", expected: true },
  { dialString: "+14155550126", expected: true },
  { dialString: "911", expected: false },
  { dialString: "*123*4567#", expected: false },
  { dialString: "4155550126,1234", expected: false },
  { dialString: "4155550126;1234", expected: false },
])("isSearchableDialString($dialString) is $expected", ({ dialString, expected }) => {
  expect(isSearchableDialString(dialString)).toBe(expected);
});

test("offers only categories that the server stores under the same name", () => {
  const categories = CATEGORY_GROUP_NAMES.flatMap(listCategories);

  expect(categories.map(findKnownCategory)).toEqual(categories);
});

test("shows an unknown category as words", () => {
  expect(getCategoryDetails("bowling_alley")).toMatchObject({ label: "Bowling alley", icon: "storefront" });
});

test("describes a moved pin by its distance", () => {
  const changes = describeChanges({ lat: 37.79, lon: -122.4 }, { lat: 37.791, lon: -122.4 }, "DE");

  expect(changes).toEqual([{ label: "Pin", after: "Moved 110 m" }]);
});
