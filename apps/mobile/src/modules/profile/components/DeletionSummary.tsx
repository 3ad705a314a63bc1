import type { ReactElement } from "react";

import { ListRow } from "@/components/ListRow";
import { RowGroup } from "@/components/RowGroup";
import { formatCount } from "@/lib/text";
import { useRows, useUser } from "@/sync/hooks";
import { useTheme } from "@/theme";

import { PageIntro } from "./PageIntro";

export function DeletionSummary(): ReactElement {
  const { danger } = useTheme().tones;
  const { displayName, email, sunsetBalance } = useUser();
  const coursesLabel = formatCount(useRows("courses").length, "course");
  const assignmentsLabel = formatCount(useRows("assignments").length, "assignment");

  return (
    <>
      <PageIntro
        title="This can't be undone"
        message="You'll be signed out everywhere at once, and all of this will be erased."
      />
      <RowGroup>
        <ListRow
          icon="person"
          iconTone={danger}
          title="Your profile"
          subtitle={email ?? displayName}
        />
        <ListRow
          icon="library"
          iconTone={danger}
          title="Your planner"
          subtitle={`${coursesLabel}, ${assignmentsLabel} and your calendar`}
        />
        <ListRow
          icon="sparkles"
          iconTone={danger}
          title="Your chats and uploads"
          subtitle="Tutor conversations, photos and syllabi"
        />
        <ListRow
          icon="flame"
          iconTone={danger}
          title="Your rewards"
          subtitle={`${formatCount(sunsetBalance, "sunset")} and your streak`}
        />
      </RowGroup>
    </>
  );
}
