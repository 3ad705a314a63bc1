import { type ReactElement, useState } from "react";
import { View } from "react-native";

import type { Assignment } from "@/api/generated";
import { ListRow } from "@/components/ListRow";
import { NotesCard } from "@/components/NotesCard";
import { OptionSheet } from "@/components/overlays/OptionSheet";
import { RowGroup } from "@/components/RowGroup";
import { SectionHeader } from "@/components/SectionHeader";
import { useTimeSettings } from "@/lib/ClockProvider";
import { formatInstant } from "@/lib/time";
import { listModuleOptions } from "@/modules/courses/model/moduleOrder";
import { useReminderTime } from "@/modules/reminders/hooks/useReminderTime";
import { useCourseRows } from "@/sync/hooks";
import { buildUpdate } from "@/sync/mutationBuilders";
import { useMutations } from "@/sync/useMutations";
import type { Tone } from "@/theme";

import { formatDueAt, formatWeight } from "../model/labels";
import { AssignmentFieldSheet, type EditableField } from "./AssignmentFieldSheet";

interface AssignmentPropertiesProps {
  assignment: Assignment;
  tone: Tone;
}

/** An assignment's due time, weight, module, reminder and notes. A press edits that property. */
export function AssignmentProperties({
  assignment,
  tone,
}: AssignmentPropertiesProps): ReactElement {
  const { courseId, dueAt, weightPct, moduleId, notes } = assignment;
  const settings = useTimeSettings();
  const { mutate } = useMutations();
  const reminderMs = useReminderTime(assignment);
  const modules = useCourseRows("modules", courseId);
  const moduleOptions = listModuleOptions(modules);
  const [editedField, setEditedField] = useState<EditableField | null>(null);
  const [isChoosingModule, setIsChoosingModule] = useState(false);

  return (
    <View>
      <RowGroup>
        <ListRow
          icon="calendar-clear"
          iconTone={tone}
          title="Due"
          value={dueAt === null ? "Add a date" : formatDueAt(dueAt, settings)}
          onPress={() => setEditedField("due")}
        />
        <ListRow
          icon="pie-chart"
          iconTone={tone}
          title="Weight"
          value={weightPct === null ? "Not set" : `${formatWeight(weightPct)} of grade`}
          onPress={() => setEditedField("weight")}
        />
        {modules.length > 0 && (
          <ListRow
            icon="layers"
            iconTone={tone}
            title="Module"
            value={moduleOptions.find((option) => option.value === moduleId)?.label}
            onPress={() => setIsChoosingModule(true)}
          />
        )}
        {reminderMs !== null && (
          <ListRow
            icon="notifications"
            iconTone={tone}
            title="Reminder"
            value={formatInstant(reminderMs, settings)}
          />
        )}
      </RowGroup>
      <SectionHeader title="Notes" />
      <NotesCard
        notes={notes}
        prompt="Add instructions, pages or anything to remember."
        onEdit={() => setEditedField("notes")}
      />
      {editedField && (
        <AssignmentFieldSheet
          assignment={assignment}
          field={editedField}
          onClose={() => setEditedField(null)}
        />
      )}
      {isChoosingModule && (
        <OptionSheet
          title="Module"
          options={moduleOptions}
          value={moduleId}
          onChange={(id) => mutate(buildUpdate("assignments", assignment, { moduleId: id }))}
          onClose={() => setIsChoosingModule(false)}
        />
      )}
    </View>
  );
}
