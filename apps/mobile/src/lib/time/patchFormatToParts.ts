/**
 * Drops the parts that follow the zone name in `Intl.DateTimeFormat.formatToParts`.
 *
 * Hermes on iOS splits a name such as "GMT+2" and gives its digits the type of a date field
 * (facebook/hermes#1601). The timezone plugin of dayjs then reads 14:40 in Berlin as 14:02.
 */
export function patchFormatToParts(): void {
  const { prototype } = Intl.DateTimeFormat;
  const { formatToParts } = prototype;

  prototype.formatToParts = function formatToPartsUntilZoneName(date) {
    const parts = formatToParts.call(this, date);
    const zoneNameIndex = parts.findIndex((part) => part.type === "timeZoneName");
    return zoneNameIndex === -1 ? parts : parts.slice(0, zoneNameIndex + 1);
  };
}
