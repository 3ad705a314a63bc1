import { router, useLocalSearchParams } from "expo-router";
import type { PropsWithChildren, ReactElement } from "react";

import { toApiError } from "@/api/ApiError";
import { getErrorMessage } from "@/api/errorMessages";
import { Screen } from "@/components/layout/Screen";
import { ScreenHeader } from "@/components/layout/ScreenHeader";
import { ScreenScrollView } from "@/components/layout/ScreenScrollView";
import { EmptyState } from "@/components/states/EmptyState";
import { ErrorState } from "@/components/states/ErrorState";
import { Skeleton } from "@/components/states/Skeleton";
import { FirstLoadBoundary } from "@/sync/FirstLoadBoundary";

import { ImportFailure } from "../components/ImportFailure";
import { ExtractionProgress } from "../components/ImportProgress";
import { ImportReview } from "../components/review/ImportReview";
import { useImport } from "../hooks/useImport";
import { getFlowTitle } from "../model/importStatus";

const SKELETON = (
  <ScreenScrollView>
    <Skeleton shape="rows" count={8} />
  </ScreenScrollView>
);

/** Shows an import's progress, failure or review, as its status changes. */
export function ImportScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { data: syllabusImport, error, isFetching, refetch } = useImport(id);

  if (error && toApiError(error).code === "not_found") {
    return (
      <Frame>
        <EmptyState
          icon="file-tray"
          title="This import is finished"
          message="It was saved or discarded, here or on another device."
          action={{ label: "Go to Courses", onPress: () => router.dismissTo("/courses") }}
        />
      </Frame>
    );
  }
  if (!syllabusImport && error && !isFetching) {
    return (
      <Frame>
        <ErrorState
          title="Couldn't load this import"
          message={getErrorMessage(error)}
          onRetry={() => void refetch()}
        />
      </Frame>
    );
  }
  if (!syllabusImport) {
    return <Frame>{SKELETON}</Frame>;
  }
  if (syllabusImport.status === "failed") {
    return (
      <Screen>
        <ImportFailure syllabusImport={syllabusImport} />
      </Screen>
    );
  }
  if (!syllabusImport.extracted) {
    return (
      <Frame title={getFlowTitle(syllabusImport.courseId)}>
        <ExtractionProgress syllabusImport={syllabusImport} />
      </Frame>
    );
  }
  return (
    <Frame title="Check what we found">
      <FirstLoadBoundary skeleton={SKELETON}>
        <ImportReview
          key={id}
          syllabusImport={syllabusImport}
          syllabus={syllabusImport.extracted}
        />
      </FirstLoadBoundary>
    </Frame>
  );
}

function Frame({ title, children }: PropsWithChildren<{ title?: string }>): ReactElement {
  return (
    <Screen>
      <ScreenHeader title={title} />
      {children}
    </Screen>
  );
}
