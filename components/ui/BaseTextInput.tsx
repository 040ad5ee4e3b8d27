import { BottomSheetTextInput } from "@gorhom/bottom-sheet";
import { use, type ReactNode } from "react";
import { StyleSheet, TextInput, type TextInputProps } from "react-native";

import { useColors } from "@/components/hooks/use-colors";
import { IsInSheetContext } from "@/components/ui/sheet-state";
import { MAX_FONT_SCALE } from "@/lib/theme";

/** Inside a sheet, only the sheet's own input moves it above the keyboard. */
export default function BaseTextInput({
  style,
  ...inputProps
}: TextInputProps): ReactNode {
  const colors = useColors();
  const Input = use(IsInSheetContext) ? BottomSheetTextInput : TextInput;
  return (
    <Input
      cursorColor={colors.primary}
      placeholderTextColor={colors.textMuted}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[styles.input, { color: colors.text }, style]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  // The field's border shows the focus.
  input: { outlineStyle: "solid", outlineWidth: 0 },
});
