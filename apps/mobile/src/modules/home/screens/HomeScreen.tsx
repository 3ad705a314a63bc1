import type { ReactElement } from "react";

import { Screen } from "@/components/layout/Screen";
import { ScreenScrollView } from "@/components/layout/ScreenScrollView";
import { Skeleton } from "@/components/states/Skeleton";
import { FirstLoadBoundary } from "@/sync/FirstLoadBoundary";
import { useRows } from "@/sync/hooks";

import { AgendaList } from "../components/AgendaList";
import { FirstCoursePrompt } from "../components/FirstCoursePrompt";
import { HomeHeader } from "../components/HomeHeader";

export function HomeScreen(): ReactElement {
  const hasCourses = useRows("courses").length > 0;
  return (
    <Screen>
      <HomeHeader />
      <FirstLoadBoundary
        skeleton={
          <ScreenScrollView>
            <Skeleton shape="rows" count={6} />
          </ScreenScrollView>
        }
      >
        {hasCourses ? <AgendaList /> : <FirstCoursePrompt />}
      </FirstLoadBoundary>
    </Screen>
  );
}
