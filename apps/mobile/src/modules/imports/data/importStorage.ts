import type { SyllabusImportSummary } from "@/api/generated";
import type { AccountStorage } from "@/session/hooks";

import type { ReviewDraft } from "../model/draft";

const PENDING_IMPORTS_KEY = "imports.pending";

export function readPendingImports(storage: AccountStorage): SyllabusImportSummary[] {
  return storage.read<SyllabusImportSummary[]>(PENDING_IMPORTS_KEY) ?? [];
}

/** Also removes the draft of each import that is no longer pending. */
export function writePendingImports(
  storage: AccountStorage,
  pendingImports: SyllabusImportSummary[],
): void {
  const pendingIds = new Set(pendingImports.map(({ id }) => id));
  for (const { id } of readPendingImports(storage)) {
    if (!pendingIds.has(id)) {
      removeDraft(storage, id);
    }
  }
  storage.write(PENDING_IMPORTS_KEY, pendingImports);
}

export function readDraft(storage: AccountStorage, importId: string): ReviewDraft | undefined {
  return storage.read<ReviewDraft>(getDraftKey(importId));
}

export function writeDraft(storage: AccountStorage, importId: string, draft: ReviewDraft): void {
  storage.write(getDraftKey(importId), draft);
}

export function removeDraft(storage: AccountStorage, importId: string): void {
  storage.remove(getDraftKey(importId));
}

function getDraftKey(importId: string): string {
  return `imports.draft.${importId}`;
}
