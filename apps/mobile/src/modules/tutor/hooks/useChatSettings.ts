import { useMutation } from "@tanstack/react-query";
import { useMemo, useState } from "react";

import { getErrorMessage } from "@/api/errorMessages";
import type { Conversation } from "@/api/generated";
import { showToast } from "@/components/overlays/toast";

import type { ChatSettings } from "../model/chatSettings";
import { useConversationActions } from "./useConversationActions";

/** The settings are local until `conversation` exists. After that, each change is saved. */
export function useChatSettings(
  conversation: Conversation | undefined,
  initialSettings: ChatSettings,
): [ChatSettings, (changes: Partial<ChatSettings>) => void] {
  const { updateConversation } = useConversationActions();
  const [localSettings, setLocalSettings] = useState(initialSettings);
  const save = useMutation({
    // Mutations of one scope run in turn, so the last of two quick changes wins.
    scope: { id: "chat-settings" },
    mutationFn: ({ id, ...body }: ChatSettings & { id: string }) => updateConversation(id, body),
    onError: (error) => showToast({ message: getErrorMessage(error), isError: true }),
  });

  const { courseId, assignmentId, stepMode } = save.isPending
    ? save.variables
    : (conversation ?? localSettings);
  const settings = useMemo(
    () => ({ courseId, assignmentId, stepMode }),
    [courseId, assignmentId, stepMode],
  );

  function changeSettings(changes: Partial<ChatSettings>): void {
    if (conversation) {
      save.mutate({ id: conversation.id, ...settings, ...changes });
    } else {
      setLocalSettings({ ...settings, ...changes });
    }
  }

  return [settings, changeSettings];
}
