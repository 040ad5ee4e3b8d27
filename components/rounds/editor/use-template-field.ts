import {
  useController,
  type FieldPath,
  type FieldPathValue,
} from "react-hook-form";

import type { RoundTemplate } from "@/lib/rounds/template";

/** The props that bind a row of the UI kit to a field. */
export type TemplateField<Value> = {
  value: Value;
  onChange(value: Value): void;
  error?: string;
};

export function useTemplateField<Name extends FieldPath<RoundTemplate>>(
  name: Name,
): TemplateField<FieldPathValue<RoundTemplate, Name>> {
  const { field, fieldState } = useController<RoundTemplate, Name>({ name });
  return {
    value: field.value,
    onChange: field.onChange,
    error: fieldState.error?.message,
  };
}
