import {
  listTimeZoneOptions,
  searchTimeZoneOptions,
} from "@/modules/profile/model/timeZoneOptions";

test.each([
  ["new york", "America/New_York"],
  ["America/Los_Angeles", "America/Los_Angeles"],
  ["Mumbai", "Asia/Kolkata"],
  ["Calcutta", "Asia/Kolkata"],
  ["São Paulo", "America/Sao_Paulo"],
  ["montreal", "America/Toronto"],
  ["JAPAN", "Asia/Tokyo"],
  ["lond", "Europe/London"],
])("searching %j lists %s first", (query, expectedTimeZone) => {
  expect(searchTimeZoneOptions(query)[0]?.timeZone).toBe(expectedTimeZone);
});

test.each(["Pacific Time", "pst"])("searching %j includes Los Angeles", (query) => {
  expect(searchTimeZoneOptions(query).map(({ city }) => city)).toContain("Los Angeles");
});

test("a query matches only the start of a word", () => {
  expect(searchTimeZoneOptions("okyo")).toEqual([]);
});

test("pinned zones come first and appear once", () => {
  const cities = listTimeZoneOptions(["Asia/Tokyo", "UTC", "Asia/Tokyo"]).map(({ city }) => city);

  expect(cities.slice(0, 3)).toEqual(["Tokyo", "UTC", "Abidjan"]);
  expect(cities.lastIndexOf("Tokyo")).toBe(0);
});
