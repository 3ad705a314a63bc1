import { useMutation, useQueryClient } from "@tanstack/react-query";
import { router } from "expo-router";
import type { ReactElement } from "react";

import { getErrorMessage } from "@/api/errorMessages";
import { retryImport, type SyllabusImportSummary } from "@/api/generated";
import { Button } from "@/components/Button";
import { IconButton } from "@/components/IconButton";
import { ScreenFooter } from "@/components/layout/ScreenFooter";
import { ScreenHeader } from "@/components/layout/ScreenHeader";
import { ScreenScrollView } from "@/components/layout/ScreenScrollView";
import { showToast } from "@/components/overlays/toast";
import { EmptyState } from "@/components/states/EmptyState";
import { goBack } from "@/lib/goBack";
import { useApiClient } from "@/session/hooks";
import { useIsOnline } from "@/sync/hooks";

import { cacheImport } from "../data/importQueries";
import { useDiscardImport } from "../hooks/useDiscardImport";
import { describeFailure } from "../model/importFailures";
import { formatImportName } from "../model/importStatus";

export function ImportFailure({
  syllabusImport,
}: {
  syllabusImport: SyllabusImportSummary;
}): ReactElement {
  const { id, courseId } = syllabusImport;
  const { title, message, isTransient } = describeFailure(syllabusImport);
  const client = useApiClient();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const discard = useDiscardImport(id);
  const retry = useMutation({
    mutationFn: () => retryImport({ client, path: { id } }),
    onSuccess: ({ data }) => cacheImport(queryClient, data),
    onError: (error) => showToast({ message: getErrorMessage(error), isError: true }),
  });
  const isDisabled = !isOnline || discard.isPending;

  function openUpload(): void {
    router.replace(courseId ? `/add-course?courseId=${courseId}` : "/add-course");
  }

  function openManualEntry(): void {
    router.dismissTo(courseId ? `/course/${courseId}` : "/course/new");
  }

  return (
    <>
      <ScreenHeader
        title={formatImportName(syllabusImport)}
        action={
          <IconButton
            icon="trash"
            label="Discard"
            isDisabled={isDisabled}
            onPress={() => discard.mutate(goBack)}
          />
        }
      />
      <ScreenScrollView>
        <EmptyState icon="alert-circle" title={title} message={message} />
      </ScreenScrollView>
      <ScreenFooter>
        {!isTransient && (
          <Button
            label="Choose another file"
            isDisabled={isDisabled}
            onPress={() => discard.mutate(openUpload)}
          />
        )}
        <Button
          label="Retry"
          variant={isTransient ? "primary" : "tonal"}
          isLoading={retry.isPending}
          isDisabled={isDisabled}
          onPress={retry.mutate}
        />
        <Button
          label="Enter manually"
          variant="outline"
          isDisabled={discard.isPending}
          onPress={() => (isOnline ? discard.mutate(openManualEntry) : openManualEntry())}
        />
      </ScreenFooter>
    </>
  );
}
