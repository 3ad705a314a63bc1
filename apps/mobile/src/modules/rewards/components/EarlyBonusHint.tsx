import type { ReactElement } from "react";

import type { Assignment } from "@/api/generated";
import { Banner } from "@/components/Banner";
import { useNowMs, useTimeSettings } from "@/lib/ClockProvider";
import { isServerReachable } from "@/sync/engine/LocalStore";
import { useSyncState, useUser } from "@/sync/hooks";

import { type AwardHint, describeAvailableAward, describeEarnedAward } from "../model/awardHint";
import { findPendingCompletionIds } from "../model/pendingCompletions";
import { SunsetSymbol } from "./SunsetSymbol";

/** Says what `assignment` earns and by when, or what it has earned. */
export function EarlyBonusHint({ assignment }: { assignment: Assignment }): ReactElement | null {
  const hint = useAwardHint(assignment);
  return hint && <Banner tone="sunset" icon={<SunsetSymbol size={32} />} {...hint} />;
}

function useAwardHint(assignment: Assignment): AwardHint | null {
  const { rewardRules } = useUser();
  const nowMs = useNowMs();
  const settings = useTimeSettings();
  const isReachable = useSyncState(isServerReachable);
  const isPending = useSyncState(({ queue }) => findPendingCompletionIds(queue).has(assignment.id));

  if (assignment.status === "open") {
    return describeAvailableAward(assignment, rewardRules, nowMs, settings);
  }
  if (isPending) {
    return {
      title: isReachable ? "Adding your sunsets…" : "Your sunsets arrive when you reconnect",
    };
  }
  // An assignment that was imported as done has earned nothing.
  const { sunsetsAwarded } = assignment;
  return sunsetsAwarded > 0 ? describeEarnedAward(sunsetsAwarded, rewardRules) : null;
}
