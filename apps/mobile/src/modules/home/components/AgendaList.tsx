import { type ReactElement, useMemo, useState } from "react";
import { View } from "react-native";

import { ScreenList } from "@/components/layout/ScreenList";
import { RowGroupItem } from "@/components/RowGroup";
import { QuickAddAssignmentSheet } from "@/modules/assignments/components/QuickAddAssignmentSheet";
import { TimeZoneBanner } from "@/modules/profile/components/TimeZoneBanner";
import { ReminderPermissionBanner } from "@/modules/reminders/components/ReminderPermissionBanner";
import { useRefreshControl } from "@/sync/useRefreshControl";
import { space } from "@/theme";

import { useAgenda } from "../hooks/useAgenda";
import {
  type AgendaItem,
  type AgendaView,
  getAgendaItemKey,
  listAgendaItems,
} from "../model/agendaItems";
import { AgendaItemContent } from "./AgendaItemContent";
import { TodaysClasses } from "./TodaysClasses";

const INITIAL_VIEW: AgendaView = {
  showsAllOverdue: false,
  showsUndated: false,
  selectedDate: null,
};

const LIST_HEADER = (
  <>
    <View style={{ gap: space.sm, paddingTop: space.xs }}>
      <TimeZoneBanner />
      <ReminderPermissionBanner />
    </View>
    <TodaysClasses />
  </>
);

export function AgendaList(): ReactElement {
  const agenda = useAgenda();
  const refreshControl = useRefreshControl();
  const [view, setView] = useState(INITIAL_VIEW);
  const [isAddingTask, setIsAddingTask] = useState(false);
  const items = useMemo(() => listAgendaItems(agenda, view), [agenda, view]);

  function renderItem({ item }: { item: AgendaItem }): ReactElement {
    const content = (
      <AgendaItemContent
        item={item}
        agenda={agenda}
        view={view}
        onViewChange={setView}
        onAddTask={() => setIsAddingTask(true)}
      />
    );
    return item.position ? <RowGroupItem {...item.position}>{content}</RowGroupItem> : content;
  }

  return (
    <>
      <ScreenList
        data={items}
        renderItem={renderItem}
        keyExtractor={getAgendaItemKey}
        getItemType={(item) => item.type}
        ListHeaderComponent={LIST_HEADER}
        refreshControl={refreshControl}
      />
      {isAddingTask && (
        <QuickAddAssignmentSheet
          dueDate={view.selectedDate ?? undefined}
          onClose={() => setIsAddingTask(false)}
        />
      )}
    </>
  );
}
