import type { ReactElement } from "react";

import { Screen } from "@/components/layout/Screen";
import { Skeleton } from "@/components/states/Skeleton";
import { FirstLoadContent } from "@/modules/courses/components/FirstLoadContent";
import { useRows } from "@/sync/hooks";

import { AgendaList } from "../components/AgendaList";
import { FirstCoursePrompt } from "../components/FirstCoursePrompt";
import { HomeHeader } from "../components/HomeHeader";

export function HomeScreen(): ReactElement {
  const hasCourses = useRows("courses").length > 0;
  return (
    <Screen>
      <HomeHeader />
      <FirstLoadContent skeleton={<Skeleton shape="rows" count={6} />}>
        {hasCourses ? <AgendaList /> : <FirstCoursePrompt />}
      </FirstLoadContent>
    </Screen>
  );
}
