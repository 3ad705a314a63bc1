import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Banner } from "@/components/Banner";
import { SectionHeader } from "@/components/SectionHeader";
import { formatCount } from "@/lib/text";
import { isServerReachable } from "@/sync/engine/LocalStore";
import { useSunsetEntries, useSyncState, useUser } from "@/sync/hooks";
import { space } from "@/theme";

import { listMilestones } from "../model/milestones";
import { findPendingCompletionIds } from "../model/pendingCompletions";
import { MilestoneBadge } from "./MilestoneBadge";
import { SummaryCard } from "./SummaryCard";
import { SunsetScene } from "./SunsetScene";

/** The part of the Rewards screen above the history. */
export function RewardsOverview(): ReactElement {
  const milestones = listMilestones(useUser(), useSunsetEntries());
  const waitingCount = useSyncState((state) =>
    isServerReachable(state) ? 0 : findPendingCompletionIds(state.queue).size,
  );

  return (
    <>
      <SunsetScene />
      <SummaryCard />
      {waitingCount > 0 && (
        <Banner
          tone="sunset"
          icon="time"
          title={`Sunsets for ${formatCount(waitingCount, "task")} arrive when you reconnect`}
          style={styles.banner}
        />
      )}
      <SectionHeader title="Milestones" />
      <View style={styles.milestones}>
        {milestones.map((milestone) => (
          <MilestoneBadge key={milestone.targetCount} milestone={milestone} />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  banner: { marginTop: space.md },
  milestones: { flexDirection: "row", gap: space.sm },
});
