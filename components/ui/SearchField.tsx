import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useColors } from "@/components/hooks/use-colors";
import BaseTextInput from "@/components/ui/BaseTextInput";
import Icon from "@/components/ui/Icon";
import IconButton from "@/components/ui/IconButton";
import {
  FONTS,
  RADIUS,
  SPACING,
  TEXT_VARIANTS,
  TOUCH_TARGET_SIZE,
} from "@/lib/theme";

type SearchFieldProps = {
  placeholder: string;
  value: string;
  onChangeText(text: string): void;
};

export default function SearchField({
  placeholder,
  value,
  onChangeText,
}: SearchFieldProps): ReactNode {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View
      style={[
        styles.field,
        {
          backgroundColor: colors.surface,
          borderColor: isFocused ? colors.primary : colors.border,
        },
      ]}
    >
      <Icon name="magnify" size={24} />
      <BaseTextInput
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        value={value}
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        style={styles.input}
      />
      {value !== "" && (
        <IconButton
          icon="close"
          variant="plain"
          label="Clear search"
          onPress={() => onChangeText("")}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: SPACING.md,
    borderRadius: RADIUS.button,
    borderWidth: 1,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: SPACING.md,
    fontFamily: FONTS.regular,
    fontSize: TEXT_VARIANTS.body.fontSize,
  },
});
