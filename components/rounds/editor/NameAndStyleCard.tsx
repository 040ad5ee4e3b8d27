import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { useAppContext } from "@/components/hooks/use-app-context";
import { useTemplateField } from "@/components/rounds/editor/use-template-field";
import Card from "@/components/ui/Card";
import ChipGroup from "@/components/ui/ChipGroup";
import TextField from "@/components/ui/TextField";
import {
  DANCE_STYLES,
  STYLE_NAMES,
  type DanceId,
  type DanceStyle,
} from "@/lib/dances/catalog";
import { createTemplateDraft } from "@/lib/rounds/template-actions";
import { isCustomName } from "@/lib/rounds/template-names";
import { SPACING } from "@/lib/theme";

const STYLE_OPTIONS = DANCE_STYLES.map((style) => ({
  value: style,
  label: STYLE_NAMES[style].short,
}));

export default function NameAndStyleCard({
  onResetDances,
}: {
  onResetDances(danceIds: readonly DanceId[]): void;
}): ReactNode {
  const context = useAppContext();
  const name = useTemplateField("name");
  const style = useTemplateField("style");
  const includeOtherStyle = useTemplateField("includeOtherStyle");

  function changeStyle(nextStyle: DanceStyle): void {
    if (nextStyle === style.value) {
      return;
    }
    const defaults = createTemplateDraft(context, nextStyle);
    style.onChange(nextStyle);
    includeOtherStyle.onChange(defaults.includeOtherStyle);
    onResetDances(defaults.danceIds);
    if (!isCustomName(name.value, style.value)) {
      name.onChange(defaults.name);
    }
  }

  return (
    <Card style={styles.card}>
      <TextField
        label="Name"
        returnKeyType="done"
        value={name.value}
        error={name.error}
        onChangeText={name.onChange}
      />
      <ChipGroup
        label="Style"
        options={STYLE_OPTIONS}
        value={style.value}
        onChange={changeStyle}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, padding: SPACING.md, paddingBottom: SPACING.sm },
});
