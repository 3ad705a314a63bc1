import { memo, type ReactElement } from "react";
import { View } from "react-native";

import { useTimeSettings } from "@/lib/ClockProvider";
import { formatHour, MINUTES_PER_HOUR, toClockTime } from "@/lib/time";
import { makeStyles, space } from "@/theme";

import { HOUR_HEIGHT, HOUR_LABEL_WIDTH } from "../../model/timetable";
import { GridText } from "./GridText";

const HOURS = Array.from({ length: 24 }, (_, hour) => toClockTime(hour * MINUTES_PER_HOUR));

export const HourLines = memo(function HourLines(): ReactElement {
  const styles = useStyles();
  const settings = useTimeSettings();

  return (
    <View aria-hidden>
      {HOURS.map((hour) => (
        <View key={hour} style={styles.hour}>
          <GridText align="right" style={styles.label}>
            {formatHour(hour, settings)}
          </GridText>
          <View style={styles.line} />
        </View>
      ))}
    </View>
  );
});

const useStyles = makeStyles(({ colors }) => ({
  hour: { height: HOUR_HEIGHT, flexDirection: "row", alignItems: "flex-start" },
  label: { width: HOUR_LABEL_WIDTH, marginTop: -6, paddingRight: space.xs },
  line: { flex: 1, height: 1, backgroundColor: colors.outline },
}));
