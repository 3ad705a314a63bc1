import { router } from "expo-router";
import type { ReactElement } from "react";

import { Screen } from "@/components/layout/Screen";
import { ScreenHeader } from "@/components/layout/ScreenHeader";
import { ScreenScrollView } from "@/components/layout/ScreenScrollView";
import { ListRow } from "@/components/ListRow";
import { RowGroup } from "@/components/RowGroup";
import { SectionHeader } from "@/components/SectionHeader";

import { PageIntro } from "../components/PageIntro";

export function PrivacyScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="Your data" />
      <ScreenScrollView>
        <PageIntro
          title="No ads and no trackers"
          message="Everything between your phone and Sundue travels encrypted."
        />

        <SectionHeader title="What we store, and why" />
        <RowGroup>
          <ListRow
            icon="key"
            title="Your sign-in"
            subtitle="Your email, plus your password in a scrambled form or the ID from your sign-in provider. We only email you codes that you ask for."
          />
          <ListRow
            icon="person"
            title="Your profile"
            subtitle="Your name, school, time zone, reminder settings and notification token, so times and reminders are right."
          />
          <ListRow
            icon="library"
            title="Your planner"
            subtitle="Courses, assignments, events and sunsets, so they're on all your devices. This phone keeps an encrypted copy for offline use until you sign out."
          />
          <ListRow
            icon="document-text"
            title="Syllabi"
            subtitle="Read on Sundue's own server, then deleted when you save or discard the import, or after 30 days."
          />
          <ListRow
            icon="sparkles"
            title="Tutor chats"
            subtitle="Kept until you delete them. To answer, an AI service receives your recent messages, photos and the attached course or assignment, but not your name or email."
          />
        </RowGroup>

        <SectionHeader title="Removing it" />
        <RowGroup>
          <ListRow
            icon="trash"
            title="Delete your account at any time"
            subtitle="Access ends at once, and all of your data and files are erased within 30 days."
            onPress={() => router.navigate("/settings/delete-account")}
          />
        </RowGroup>
      </ScreenScrollView>
    </Screen>
  );
}
