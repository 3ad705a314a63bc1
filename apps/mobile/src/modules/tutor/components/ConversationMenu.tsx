import { type ReactElement, useState } from "react";
import { z } from "zod";

import { getErrorMessage, toSubmitFailure } from "@/api/errorMessages";
import type { Conversation } from "@/api/generated";
import { zConversationCreate } from "@/api/generated/zod.gen";
import { FormSheet } from "@/components/form/FormSheet";
import { TextField } from "@/components/form/TextField";
import { ListRow } from "@/components/ListRow";
import { confirmAction } from "@/components/overlays/confirmation";
import { Sheet } from "@/components/overlays/Sheet";
import { showToast } from "@/components/overlays/toast";
import { RowGroup } from "@/components/RowGroup";
import { createTextRule } from "@/lib/fieldRules";

import { useConversationActions } from "../hooks/useConversationActions";

const renameSchema = z.object({
  title: createTextRule(zConversationCreate.shape.title, "Enter a name."),
});

interface ConversationMenuProps {
  conversation: Conversation;
  onClose: () => void;
  onDeletionConfirmed?: () => void;
}

/** Renames or deletes `conversation`. It is open while it is mounted. */
export function ConversationMenu({
  conversation,
  onClose,
  onDeletionConfirmed,
}: ConversationMenuProps): ReactElement {
  const { updateConversation, deleteConversation } = useConversationActions();
  const [isRenaming, setIsRenaming] = useState(false);

  async function requestDeletion(): Promise<void> {
    onClose();
    const isConfirmed = await confirmAction({
      title: "Delete this conversation?",
      message: `“${conversation.title}” will be deleted, with its messages and photos.`,
      confirmLabel: "Delete",
      isDestructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    onDeletionConfirmed?.();
    try {
      await deleteConversation(conversation.id);
      showToast({ message: "Conversation deleted" });
    } catch (error) {
      showToast({ message: getErrorMessage(error), isError: true });
    }
  }

  if (isRenaming) {
    return (
      <FormSheet
        title="Rename conversation"
        initialValues={{ title: conversation.title }}
        schema={renameSchema}
        onSubmit={(body) => updateConversation(conversation.id, body).catch(toSubmitFailure)}
        onClose={onClose}
      >
        {(form) => (
          <TextField
            label="Name"
            selectTextOnFocus
            enterKeyHint="done"
            onSubmitEditing={form.submit}
            {...form.bindField("title")}
          />
        )}
      </FormSheet>
    );
  }

  return (
    <Sheet title={conversation.title} onClose={onClose}>
      <RowGroup>
        <ListRow title="Rename" icon="pencil" trailing={null} onPress={() => setIsRenaming(true)} />
        <ListRow
          title="Delete conversation"
          icon="trash"
          isDestructive
          trailing={null}
          onPress={() => void requestDeletion()}
        />
      </RowGroup>
    </Sheet>
  );
}
