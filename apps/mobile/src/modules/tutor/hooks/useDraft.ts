import { useState } from "react";

import { useAccountStorage } from "@/session/hooks";

import { type Draft, EMPTY_DRAFT } from "../model/draft";

export function getDraftKey(draftId: string): string {
  return `tutor/drafts/${draftId}`;
}

/** Returns a draft that is stored on every change, and a function that changes it. */
export function useDraft(draftId: string): [Draft, (changes: Partial<Draft>) => void] {
  const storage = useAccountStorage();
  const key = getDraftKey(draftId);
  const [draft, setDraft] = useState(readDraft);

  function readDraft(): Draft {
    return storage.read<Draft>(key) ?? EMPTY_DRAFT;
  }

  function updateDraft(changes: Partial<Draft>): void {
    // A picker calls this long after its render, so `draft` could be out of date.
    const nextDraft = { ...readDraft(), ...changes };
    setDraft(nextDraft);
    if (nextDraft.text === "" && nextDraft.photoUri === null) {
      storage.remove(key);
    } else {
      storage.write(key, nextDraft);
    }
  }

  return [draft, updateDraft];
}
