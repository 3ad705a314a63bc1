import { router } from "expo-router";
import { type ReactElement, useDeferredValue, useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";

import { Screen } from "@/components/layout/Screen";
import { ScreenHeader } from "@/components/layout/ScreenHeader";
import { ScreenList } from "@/components/layout/ScreenList";
import { RowGroupItem } from "@/components/RowGroup";
import { SearchField } from "@/components/SearchField";
import { EmptyState } from "@/components/states/EmptyState";
import { Text } from "@/components/Text";
import { useTimeSettings } from "@/lib/ClockProvider";
import { useDeviceTimeZone } from "@/lib/useDeviceTimeZone";
import { space } from "@/theme";

import { TimeZoneRow } from "../components/TimeZoneRow";
import { useChangeTimeZone } from "../hooks/useChangeTimeZone";
import { listTimeZoneOptions, searchTimeZoneOptions } from "../model/timeZoneOptions";

export function TimeZoneScreen(): ReactElement {
  const changeTimeZone = useChangeTimeZone();
  // Fixed at mounting, so that a selection does not reorder the list as the screen closes.
  const [pinnedTimeZones] = useState([useTimeSettings().timeZone, useDeviceTimeZone()]);
  const [searchText, setSearchText] = useState("");
  const query = useDeferredValue(searchText.trim());
  const options = useMemo(
    () => (query ? searchTimeZoneOptions(query) : listTimeZoneOptions(pinnedTimeZones)),
    [query, pinnedTimeZones],
  );

  function selectTimeZone(timeZone: string): void {
    changeTimeZone(timeZone);
    // Going back would go back twice after a double tap.
    router.dismissTo("/profile");
  }

  return (
    <Screen>
      <ScreenHeader title="Time zone" />
      <View style={styles.search}>
        <SearchField label="Search city or country" value={searchText} onChange={setSearchText} />
        <Text variant="caption" color="textSecondary" style={styles.hint}>
          Deadlines are shown in this zone, and your streak follows its days. Classes keep their
          clock times.
        </Text>
      </View>
      <ScreenList
        key={query}
        data={options}
        keyExtractor={(option) => option.timeZone}
        renderItem={({ item, index }) => (
          <RowGroupItem isFirst={index === 0} isLast={index === options.length - 1}>
            <TimeZoneRow option={item} onSelect={selectTimeZone} />
          </RowGroupItem>
        )}
        ListEmptyComponent={
          <EmptyState
            icon="globe"
            title="No time zone found"
            message="Try your country, or the nearest big city."
            action={{ label: "Show all time zones", onPress: () => setSearchText("") }}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { gap: space.md, paddingHorizontal: space.lg, paddingBottom: space.md },
  hint: { paddingHorizontal: space.xs },
});
