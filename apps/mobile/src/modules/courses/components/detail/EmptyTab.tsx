import type { ReactElement } from "react";

import type { IconName } from "@/components/Icon";
import { ScreenScrollView } from "@/components/layout/ScreenScrollView";
import { EmptyState } from "@/components/states/EmptyState";
import { useRefreshControl } from "@/sync/useRefreshControl";

import type { AddAction } from "./addAction";

interface EmptyTabProps {
  icon: IconName;
  title: string;
  message: string;
  addAction: AddAction;
}

export function EmptyTab({ addAction, ...content }: EmptyTabProps): ReactElement {
  const refreshControl = useRefreshControl();
  return (
    <ScreenScrollView refreshControl={refreshControl}>
      <EmptyState {...content} action={{ ...addAction, label: addAction.accessibilityLabel }} />
    </ScreenScrollView>
  );
}
