import { type ReactElement, useRef, useState } from "react";
import type { TextInput } from "react-native";

import { FormSheet } from "@/components/form/FormSheet";
import { TextField } from "@/components/form/TextField";
import { useUser } from "@/sync/hooks";
import { buildProfileUpdate } from "@/sync/mutationBuilders";
import { useMutations } from "@/sync/useMutations";

import { profileSchema } from "../model/profileForm";

export function EditProfileSheet({ onClose }: { onClose: () => void }): ReactElement {
  const [original] = useState(useUser());
  const { submit } = useMutations();
  const schoolRef = useRef<TextInput>(null);

  return (
    <FormSheet
      title="Edit profile"
      initialValues={{ displayName: original.displayName, school: original.school ?? "" }}
      schema={profileSchema}
      onSubmit={(changes) => submit(buildProfileUpdate(original, changes))}
      onClose={onClose}
    >
      {(form) => (
        <>
          <TextField
            label="Name"
            autoComplete="given-name"
            autoCapitalize="words"
            autoCorrect={false}
            enterKeyHint="next"
            submitBehavior="submit"
            onSubmitEditing={() => schoolRef.current?.focus()}
            {...form.bindField("displayName")}
          />
          <TextField
            ref={schoolRef}
            label="School"
            placeholder="Optional"
            autoComplete="organization"
            autoCapitalize="words"
            enterKeyHint="done"
            onSubmitEditing={form.submit}
            {...form.bindField("school")}
          />
        </>
      )}
    </FormSheet>
  );
}
