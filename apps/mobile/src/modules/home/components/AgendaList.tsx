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
  findSelectedDay,
  getAgendaItemKey,
  listAgendaItems,
} from "../model/agendaItems";
import { AgendaItemContent } from "./AgendaItemContent";
import { TodaysSchedule } from "./TodaysSchedule";

const INITIAL_VIEW: AgendaView = {
  showsAllOverdue: false,
  showsUndated: false,
  selectedDate: null,
};

const LIST_HEADER = (
  <>
    <View style={{ gap: space.sm, paddingTop: space.sm }}>
      <TimeZoneBanner />
      <ReminderPermissionBanner />
    </View>
    <TodaysSchedule />
  </>
);

export function AgendaList(): ReactElement {
  const agenda = useAgenda();
  const refreshControl = useRefreshControl();
  const [view, setView] = useState(INITIAL_VIEW);
  const [isAddingTask, setIsAddingTask] = useState(false);
  const selectedDay = findSelectedDay(agenda, view);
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
          dueDate={selectedDay?.date}
          onClose={() => setIsAddingTask(false)}
        />
      )}
    </>
  );
}
