import { type ReactElement, useState } from "react";

import type { ClassSession } from "@/api/generated";
import { EditEventSheet } from "@/modules/calendar/components/EditEventSheet";
import { ModuleSheet } from "@/modules/courses/components/detail/ModuleSheet";
import { ResourceSheet } from "@/modules/courses/components/detail/ResourceSheet";
import { SessionSheet } from "@/modules/courses/components/SessionSheet";
import { useSyncEngine } from "@/sync/hooks";
import { findRow } from "@/sync/model/planner";
import { buildDelete, buildUpdate } from "@/sync/mutationBuilders";
import { useMutations } from "@/sync/useMutations";

/** A row whose form is a sheet, and therefore has no route. */
export interface SheetRowKey {
  type: "sessions" | "modules" | "resources" | "events";
  rowId: string;
}

export function RowEditSheet({
  type,
  rowId,
  onClose,
}: SheetRowKey & { onClose: () => void }): ReactElement | undefined {
  // A form saves the values that differ from the row as it was when the form opened.
  const [planner] = useState(useSyncEngine().getState().planner);

  switch (type) {
    case "sessions": {
      const session = findRow(planner, type, rowId);
      return session && <SessionEditSheet session={session} onClose={onClose} />;
    }
    case "modules": {
      const row = findRow(planner, type, rowId);
      return row && <ModuleSheet courseId={row.courseId} courseModule={row} onClose={onClose} />;
    }
    case "resources": {
      const row = findRow(planner, type, rowId);
      return row && <ResourceSheet courseId={row.courseId} resource={row} onClose={onClose} />;
    }
    case "events": {
      const event = findRow(planner, type, rowId);
      return event && <EditEventSheet original={event} onClose={onClose} />;
    }
  }
}

interface SessionEditSheetProps {
  session: ClassSession;
  onClose: () => void;
}

function SessionEditSheet({ session, onClose }: SessionEditSheetProps): ReactElement {
  const { mutate, submit } = useMutations();

  function deleteSession(): void {
    mutate(buildDelete("sessions", session.id));
    onClose();
  }

  return (
    <SessionSheet
      session={session}
      defaultDates={session}
      onSubmit={(input) => submit(buildUpdate("sessions", session, input))}
      onDelete={deleteSession}
      onClose={onClose}
    />
  );
}
