/** Reports a zone name such as "GMT+2" as Hermes on iOS does: the digits get a field's type. */
function simulateHermesZoneNameParts() {
  const { formatToParts } = Intl.DateTimeFormat.prototype;
  Intl.DateTimeFormat.prototype.formatToParts = function (date) {
    return formatToParts.call(this, date).flatMap((part) =>
      part.type === "timeZoneName"
        ? [
            { type: "timeZoneName", value: "GMT" },
            { type: "literal", value: "+" },
            { type: "minute", value: "2" },
          ]
        : [part],
    );
  };
}

test("the digits of a zone name do not replace the minute", () => {
  simulateHermesZoneNameParts();
  const { toLocalDateTime } = require("@/lib/time");

  expect(toLocalDateTime("2026-07-01T12:40:00Z", "Europe/Berlin").time).toBe("14:40");
});
