import type { PropsWithChildren, ReactElement } from "react";
import { StyleSheet } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";

import { space } from "@/theme";

import { useFooterHeight } from "../layout/footerHeight";
import { Screen } from "../layout/Screen";
import { ScreenFooter } from "../layout/ScreenFooter";
import { ScreenHeader } from "../layout/ScreenHeader";
import { FieldErrorNotice } from "./FieldErrorNotice";
import { SubmitButton } from "./SubmitButton";
import { useDiscardGuard } from "./useDiscardGuard";
import type { Form } from "./useForm";

interface FormScreenProps<Values> extends PropsWithChildren {
  title: string;
  form: Form<Values>;
}

/** A form as a stacked screen. Leaving it with changes asks first. */
export function FormScreen<Values>({
  title,
  form,
  children,
}: FormScreenProps<Values>): ReactElement {
  const footerHeight = useFooterHeight();

  useDiscardGuard(form.isDirty && !form.isSubmitting);

  return (
    <Screen>
      <ScreenHeader title={title} />
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + space.xxl}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.fields}
      >
        {children}
      </KeyboardAwareScrollView>
      <ScreenFooter>
        {form.hasFieldErrors && <FieldErrorNotice />}
        <SubmitButton form={form} label="Save" />
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fields: { gap: space.lg, padding: space.lg, paddingTop: space.sm },
});
