import { useState, type ReactNode } from "react";
import type { ZodType } from "zod";

import Button from "@/components/ui/Button";
import ButtonRow from "@/components/ui/ButtonRow";
import Sheet from "@/components/ui/Sheet";
import TextField, { type TextFieldProps } from "@/components/ui/TextField";

type PromptFormProps<Value> = Pick<
  TextFieldProps,
  "label" | "hint" | "keyboardType" | "autoCapitalize"
> & {
  initialText: string;
  /** Parses the text. Its first issue is shown beside the field. */
  schema: ZodType<Value, string>;
  submitLabel?: string;
  isLoading?: boolean;
  onSubmit(value: Value): void;
  onCancel(): void;
};

/** Asks for one typed value. */
export default function PromptSheet<Value>({
  title,
  ...formProps
}: PromptFormProps<Value> & { title: string }): ReactNode {
  return (
    <Sheet title={title} onClose={formProps.onCancel}>
      <PromptForm {...formProps} />
    </Sheet>
  );
}

// The text is state inside the portal; from outside, the cursor would jump.
function PromptForm<Value>({
  initialText,
  schema,
  submitLabel = "Save",
  isLoading,
  onSubmit,
  onCancel,
  ...fieldProps
}: PromptFormProps<Value>): ReactNode {
  const [text, setText] = useState(initialText);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const result = schema.safeParse(text);

  function submitText(): void {
    setHasSubmitted(true);
    if (result.success) {
      onSubmit(result.data);
    }
  }

  return (
    <>
      <TextField
        {...fieldProps}
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        value={text}
        error={hasSubmitted ? result.error?.issues[0]?.message : undefined}
        onChangeText={setText}
        onSubmitEditing={submitText}
      />
      <ButtonRow>
        <Button label="Cancel" variant="tonal" onPress={onCancel} />
        <Button
          label={submitLabel}
          isLoading={isLoading}
          onPress={submitText}
        />
      </ButtonRow>
    </>
  );
}
