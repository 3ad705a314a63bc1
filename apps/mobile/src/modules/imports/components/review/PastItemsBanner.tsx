import type { ReactElement } from "react";

import { Banner } from "@/components/Banner";
import type { TextButtonProps } from "@/components/TextButton";
import { formatCount } from "@/lib/text";

import { applyPastItemChoice, type PastItemChoice, type UpdateDraft } from "../../model/draft";
import type { Review } from "../../model/review";

interface PastItemsBannerProps {
  review: Review;
  updateDraft: UpdateDraft;
}

/** Keeps a mid-term import from filling Home with overdue work. */
export function PastItemsBanner({
  review,
  updateDraft,
}: PastItemsBannerProps): ReactElement | null {
  const pastEntries = review.entries.filter((entry) => entry.isPast);
  if (pastEntries.length === 0) {
    return null;
  }
  const itemIds = pastEntries.map((entry) => entry.item.id);
  const checkedCount = pastEntries.filter((entry) => entry.isChecked).length;

  function createAction(label: string, choice: PastItemChoice): TextButtonProps {
    return {
      label,
      onPress: () => updateDraft((draft) => applyPastItemChoice(draft, itemIds, choice)),
    };
  }

  const contentByChoice = {
    open: {
      title: `${formatCount(itemIds.length, "deadline has", "deadlines have")} already passed`,
      actions: [createAction("Save as done", "done"), createAction("Leave out", "unchecked")],
    },
    done: {
      title: `Saving ${formatCount(checkedCount, "past deadline")} as done`,
      actions: [createAction("Undo", "open")],
    },
    unchecked: {
      title: `Leaving out ${formatCount(itemIds.length - checkedCount, "past deadline")}`,
      actions: [createAction("Undo", "open")],
    },
  };

  return <Banner tone="primary" icon="time" {...contentByChoice[review.draft.pastItemChoice]} />;
}
