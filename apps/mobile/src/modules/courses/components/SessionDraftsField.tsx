import type { ReactElement } from "react";

import { Field } from "@/components/form/Field";
import type { FieldBinding } from "@/components/form/useForm";
import { ListRow } from "@/components/ListRow";
import { RowGroup } from "@/components/RowGroup";
import { useTimeSettings } from "@/lib/ClockProvider";
import { createId } from "@/lib/createId";
import { joinDetails } from "@/lib/text";
import type { Tone } from "@/theme";

import { useRowEditor } from "../hooks/useRowEditor";
import { formatSessionTimes, SESSION_KIND_ICONS, SESSION_KIND_LABELS } from "../model/labels";
import { resolveSessionDraft, type SessionDraft } from "../model/sessionDrafts";
import type { SessionDates, SessionInput } from "../model/sessionForm";
import { SessionSheet } from "./SessionSheet";

interface SessionDraftsFieldProps extends FieldBinding<SessionDraft[]> {
  defaultDates: SessionDates;
  tone: Tone;
}

export function SessionDraftsField({
  value: drafts,
  onChange,
  defaultDates,
  tone,
}: SessionDraftsFieldProps): ReactElement {
  const settings = useTimeSettings();
  const editor = useRowEditor<SessionDraft>();

  function saveDraft(input: SessionInput): void {
    const saved = { id: editor.row?.id ?? createId(), input, defaultDates };
    onChange(
      editor.row
        ? drafts.map((draft) => (draft.id === saved.id ? saved : draft))
        : [...drafts, saved],
    );
  }

  function deleteDraft(): void {
    onChange(drafts.filter((draft) => draft.id !== editor.row?.id));
    editor.closeEditor();
  }

  return (
    <Field label="Class times">
      <RowGroup>
        {drafts.map((draft) => (
          <ListRow
            key={draft.id}
            icon={SESSION_KIND_ICONS[draft.input.kind]}
            iconTone={tone}
            title={SESSION_KIND_LABELS[draft.input.kind]}
            subtitle={joinDetails(formatSessionTimes(draft.input, settings), draft.input.location)}
            onPress={() => editor.editRow(draft)}
          />
        ))}
        <ListRow icon="add" title="Add a class time" trailing={null} onPress={editor.addRow} />
      </RowGroup>
      {editor.isOpen && (
        <SessionSheet
          session={editor.row && resolveSessionDraft(editor.row, defaultDates)}
          defaultDates={defaultDates}
          submitLabel="Done"
          onSubmit={saveDraft}
          onDelete={deleteDraft}
          onClose={editor.closeEditor}
        />
      )}
    </Field>
  );
}
