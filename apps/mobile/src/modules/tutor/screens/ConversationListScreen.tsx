import { router } from "expo-router";
import { type ReactElement, useMemo, useState } from "react";

import type { Conversation } from "@/api/generated";
import { Banner } from "@/components/Banner";
import { IconButton } from "@/components/IconButton";
import { Screen } from "@/components/layout/Screen";
import { ScreenScrollView } from "@/components/layout/ScreenScrollView";
import { ScreenSectionList } from "@/components/layout/ScreenSectionList";
import { TabHeader } from "@/components/layout/TabHeader";
import { EmptyState } from "@/components/states/EmptyState";
import { Skeleton } from "@/components/states/Skeleton";
import { useTimeSettings } from "@/lib/ClockProvider";
import { useIsOnline } from "@/sync/hooks";
import { useRefreshControl } from "@/sync/useRefreshControl";

import { ConversationMenu } from "../components/ConversationMenu";
import { ConversationRow } from "../components/ConversationRow";
import { LoadFailure } from "../components/LoadFailure";
import { PageLoader } from "../components/PageLoader";
import { useConversationList } from "../hooks/useConversationList";
import { groupConversationsByDay } from "../model/conversationList";

interface QueryProps {
  query: ReturnType<typeof useConversationList>;
}

export function ConversationListScreen(): ReactElement {
  const isOnline = useIsOnline();
  const query = useConversationList();

  return (
    <Screen>
      <TabHeader title="Tutor">
        <IconButton
          variant="filled"
          icon="add"
          label="New conversation"
          isDisabled={!isOnline}
          onPress={openNewChat}
        />
      </TabHeader>
      {query.data?.length ? <ConversationList query={query} /> : <ListPlaceholder query={query} />}
    </Screen>
  );
}

function ConversationList({ query }: QueryProps): ReactElement {
  const { data, hasNextPage, isFetching, isFetchNextPageError, fetchNextPage, refetch } = query;
  const isOnline = useIsOnline();
  const settings = useTimeSettings();
  const refreshControl = useRefreshControl(refetch);
  const [menuTarget, setMenuTarget] = useState<Conversation | null>(null);
  const sections = useMemo(() => groupConversationsByDay(data ?? [], settings), [data, settings]);

  function loadOlderPage(): void {
    void fetchNextPage();
  }

  return (
    <>
      <ScreenSectionList
        sections={sections}
        renderRow={(row) => <ConversationRow conversation={row} onOpenMenu={setMenuTarget} />}
        refreshControl={refreshControl}
        onEndReached={hasNextPage ? loadOlderPage : undefined}
        ListHeaderComponent={
          isOnline ? null : (
            <Banner tone="warning" icon="cloud-offline" title="Needs a connection" />
          )
        }
        ListFooterComponent={
          hasNextPage ? (
            <PageLoader hasFailed={isFetchNextPageError && !isFetching} onRetry={loadOlderPage} />
          ) : null
        }
      />
      {menuTarget && (
        <ConversationMenu conversation={menuTarget} onClose={() => setMenuTarget(null)} />
      )}
    </>
  );
}

function ListPlaceholder({ query }: QueryProps): ReactElement {
  const { isError, isPending, isSuccess, error, refetch } = query;
  const isOnline = useIsOnline();

  return (
    <ScreenScrollView refreshControl={useRefreshControl(refetch)}>
      {(!isOnline || isError) && (
        <LoadFailure
          title="Couldn't load your conversations"
          error={error}
          onRetry={() => void refetch()}
        />
      )}
      {isOnline && isPending && <Skeleton shape="rows" count={5} />}
      {isOnline && isSuccess && (
        <EmptyState
          icon="sparkles"
          title="Stuck on something?"
          message="Ask a question or add a photo of a problem, and work through it one step at a time."
          action={{ label: "Ask the tutor", icon: "chatbubble", onPress: openNewChat }}
        />
      )}
    </ScreenScrollView>
  );
}

function openNewChat(): void {
  router.navigate("/conversation/new");
}
