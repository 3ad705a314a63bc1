import { type RawTimeZone, rawTimeZones } from "@vvo/tzdb";

import { compareText } from "@/lib/text";
import { formatTimeZone } from "@/lib/time";

export interface TimeZoneOption {
  timeZone: string;
  city: string;
  country: string | undefined;
}

const COMBINING_MARKS = /[\u0300-\u036f]/g;
const WORD_SEPARATORS = /[\s,._/-]+/g;

/** Returns whether the names are aliases, or zones of one country with the same rules. */
export function areEquivalentTimeZones(first: string, second: string): boolean {
  return first === second || findZone(first)?.group.includes(second) === true;
}

/** Lists `pinnedTimeZones`, then all other zones by city. */
export function listTimeZoneOptions(pinnedTimeZones: readonly string[]): TimeZoneOption[] {
  const pinnedOptions = [...new Set(pinnedTimeZones)].map((name) =>
    buildOption(name, findZone(name)),
  );
  const otherOptions = rawTimeZones
    .filter((zone) => !pinnedTimeZones.includes(zone.name))
    .map((zone) => buildOption(zone.name, zone))
    .sort((first, second) => compareText(first.city, second.city));
  return [...pinnedOptions, ...otherOptions];
}

/** Finds zones by the start of a city, country, zone name or abbreviation, ignoring accents. */
export function searchTimeZoneOptions(query: string): TimeZoneOption[] {
  const normalizedQuery = normalizeText(query);
  const matchesQuery = (text: string): boolean => normalizeText(text).includes(normalizedQuery);
  const options = rawTimeZones
    .filter((zone) => matchesQuery(buildSearchText(zone)))
    .map((zone) => buildOption(zone.name, zone));
  // Zones named after the query precede those that match it in another way.
  return [
    ...options.filter(({ city }) => matchesQuery(city)),
    ...options.filter(({ city }) => !matchesQuery(city)),
  ];
}

function findZone(timeZone: string): RawTimeZone | undefined {
  return (
    rawTimeZones.find((zone) => zone.name === timeZone) ??
    rawTimeZones.find((zone) => zone.group.includes(timeZone))
  );
}

function buildOption(timeZone: string, zone: RawTimeZone | undefined): TimeZoneOption {
  return {
    timeZone,
    city: formatTimeZone(timeZone),
    country: zone?.countryName,
  };
}

function buildSearchText(zone: RawTimeZone): string {
  const { mainCities, group, countryName, alternativeName, abbreviation } = zone;
  const cities = [...mainCities, ...group.map(formatTimeZone)];
  return [...cities, zone.name, countryName, alternativeName, abbreviation].join(" ");
}

/** Each word gets a leading space, so that `includes` matches only at the start of a word. */
function normalizeText(text: string): string {
  const unaccented = text.normalize("NFD").replace(COMBINING_MARKS, "");
  return ` ${unaccented.toLowerCase().replace(WORD_SEPARATORS, " ").trim()}`;
}
