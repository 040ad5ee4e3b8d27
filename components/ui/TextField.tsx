import type { ReactNode } from "react";
import { StyleSheet, View, type TextInputProps } from "react-native";
import { TextInput } from "react-native-paper";

import { useColors } from "@/components/hooks/use-colors";
import AppText from "@/components/ui/AppText";
import BaseTextInput from "@/components/ui/BaseTextInput";
import { MAX_FONT_SCALE, RADIUS, SPACING } from "@/lib/theme";

/** Paper clips a larger floating label. */
const MAX_LABEL_FONT_SCALE = 1.4;

export type TextFieldProps = Pick<
  TextInputProps,
  | "autoCapitalize"
  | "autoCorrect"
  | "autoFocus"
  | "keyboardType"
  | "maxLength"
  | "onSubmitEditing"
  | "returnKeyType"
  | "selectTextOnFocus"
> & {
  label: string;
  value: string;
  onChangeText(text: string): void;
  hint?: string;
  /** Replaces `hint`. */
  error?: string;
};

export default function TextField({
  label,
  hint,
  error,
  ...inputProps
}: TextFieldProps): ReactNode {
  const colors = useColors();
  const hasError = error !== undefined;
  return (
    <View style={styles.field}>
      <TextInput
        mode="outlined"
        label={label}
        aria-label={label}
        error={hasError}
        maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
        outlineStyle={styles.outline}
        style={{ backgroundColor: colors.surface }}
        render={(props) => (
          <BaseTextInput {...props} maxFontSizeMultiplier={MAX_FONT_SCALE} />
        )}
        {...inputProps}
      />
      {(hasError || hint !== undefined) && (
        <AppText
          role={hasError ? "alert" : undefined}
          variant="secondary"
          color={hasError ? "error" : "textMuted"}
        >
          {error ?? hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs },
  outline: { borderRadius: RADIUS.tile },
});
