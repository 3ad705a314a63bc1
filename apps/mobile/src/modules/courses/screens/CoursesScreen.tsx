import { router } from "expo-router";
import { type ReactElement, useDeferredValue, useState } from "react";

import { IconButton } from "@/components/IconButton";
import { Screen } from "@/components/layout/Screen";
import { TabHeader } from "@/components/layout/TabHeader";
import { Skeleton } from "@/components/states/Skeleton";

import { CourseList } from "../components/CourseList";
import { FirstLoadContent } from "../components/FirstLoadContent";
import { SearchHeader } from "../components/SearchHeader";
import { SearchResults } from "../components/SearchResults";
import { useCoursesByStatus } from "../hooks/useCoursesByStatus";
import { findCommonTerm } from "../model/courseSummary";

export function CoursesScreen(): ReactElement {
  // Null while the search field is closed.
  const [query, setQuery] = useState<string | null>(null);
  const deferredQuery = useDeferredValue(query?.trim());

  return (
    <Screen>
      {query === null ? (
        <CoursesHeader onSearch={() => setQuery("")} />
      ) : (
        <SearchHeader query={query} onChange={setQuery} onCancel={() => setQuery(null)} />
      )}
      <FirstLoadContent skeleton={<Skeleton shape="cards" />}>
        {deferredQuery ? <SearchResults query={deferredQuery} /> : <CourseList />}
      </FirstLoadContent>
    </Screen>
  );
}

function CoursesHeader({ onSearch }: { onSearch: () => void }): ReactElement {
  const { currentCourses, pastCourses } = useCoursesByStatus();
  const hasCourses = currentCourses.length + pastCourses.length > 0;

  return (
    <TabHeader title="Courses" subtitle={findCommonTerm(currentCourses)}>
      {hasCourses && <IconButton icon="search" label="Search" onPress={onSearch} />}
      <IconButton
        variant="filled"
        icon="add"
        label="Add course"
        onPress={() => router.navigate("/add-course")}
      />
    </TabHeader>
  );
}
