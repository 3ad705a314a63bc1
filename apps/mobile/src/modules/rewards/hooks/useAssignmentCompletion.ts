import * as Haptics from "expo-haptics";
import { useMemo } from "react";

import type { Assignment } from "@/api/generated";
import { showToast } from "@/components/overlays/toast";
import { isServerReachable } from "@/sync/engine/LocalStore";
import { useSyncEngine } from "@/sync/hooks";
import { buildStatusChange } from "@/sync/mutationBuilders";

import { useShowRisingAmount } from "../components/RisingAmountProvider";
import { predictAward } from "../model/awards";

interface AssignmentCompletion {
  completeAssignment: (assignment: Assignment) => void;
  reopenAssignment: (assignment: Assignment) => void;
  toggleAssignment: (assignment: Assignment) => void;
}

/** The functions read the store when they are called, so a list row that uses them stays memoised. */
export function useAssignmentCompletion(): AssignmentCompletion {
  const engine = useSyncEngine();
  const showRisingAmount = useShowRisingAmount();

  return useMemo(() => {
    function completeAssignment(assignment: Assignment): void {
      engine.enqueueMutations([buildStatusChange(assignment.id, "done")]);
      void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);

      const state = engine.getState();
      const action = { label: "Undo", onPress: () => reopenAssignment(assignment) };
      if (isServerReachable(state)) {
        const amount = predictAward(assignment, state.planner.user.rewardRules, Date.now());
        showRisingAmount(amount);
        showToast({ message: `Done! You earned ${amount} sunsets.`, action });
      } else {
        showToast({ message: "Done! Your sunsets arrive when you reconnect.", action });
      }
    }

    function reopenAssignment(assignment: Assignment): void {
      engine.enqueueMutations([buildStatusChange(assignment.id, "open")]);
      void Haptics.selectionAsync();
      const action = { label: "Undo", onPress: () => restoreCompletion(assignment) };
      // Restoring a task that was imported as done would pay sunsets that it never earned.
      showToast({ message: "Task reopened.", ...(assignment.sunsetsAwarded > 0 && { action }) });
    }

    function restoreCompletion({ id, completedAt }: Assignment): void {
      engine.enqueueMutations([buildStatusChange(id, "done", completedAt ?? undefined)]);
    }

    function toggleAssignment(assignment: Assignment): void {
      if (assignment.status === "done") {
        reopenAssignment(assignment);
      } else {
        completeAssignment(assignment);
      }
    }

    return { completeAssignment, reopenAssignment, toggleAssignment };
  }, [engine, showRisingAmount]);
}
