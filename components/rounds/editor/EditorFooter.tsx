import type { ReactNode } from "react";
import { useFormState, type FieldErrors } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import { useEditedTemplate } from "@/components/rounds/editor/use-edited-template";
import AppText from "@/components/ui/AppText";
import Button from "@/components/ui/Button";
import type { DanceMusic } from "@/lib/rounds/dance-music";
import type { RoundTemplate } from "@/lib/rounds/template";
import {
  describeTotalTimeScope,
  formatNoMusicWarning,
  formatTotalTime,
} from "@/lib/rounds/template-summary";
import { MAX_BAR_FONT_SCALE, type ColorName } from "@/lib/theme";

/** The other fields' controls cannot hold an invalid value. */
const FIELD_LABELS = [
  { name: "name", label: "name" },
  { name: "danceIds", label: "dances" },
  { name: "signals", label: "signals" },
] as const;

type EditorFooterProps = {
  assessment: readonly DanceMusic[] | null;
  isSaving: boolean;
  onSave(): void;
};

export default function EditorFooter({
  assessment,
  isSaving,
  onSave,
}: EditorFooterProps): ReactNode {
  const template = useEditedTemplate();
  const { errors } = useFormState<RoundTemplate>();
  const status = describeStatus(assessment, errors);
  return (
    <>
      <View style={styles.summary}>
        <AppText
          variant="rowTitle"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        >{`${formatTotalTime(template)} ${describeTotalTimeScope(template)}`}</AppText>
        <AppText
          variant="secondary"
          color={status.color}
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          aria-live="polite"
        >
          {status.text}
        </AppText>
      </View>
      <Button
        label="Save"
        isLoading={isSaving}
        onPress={onSave}
        style={styles.save}
      />
    </>
  );
}

function describeStatus(
  assessment: readonly DanceMusic[] | null,
  errors: FieldErrors<RoundTemplate>,
): { text: string; color: ColorName } {
  const invalidField = FIELD_LABELS.find(({ name }) => errors[name]);
  if (invalidField) {
    return { text: `Check the ${invalidField.label}`, color: "error" };
  }
  if (assessment === null) {
    return { text: "Music not checked yet", color: "textMuted" };
  }
  const danceIds = assessment
    .filter(({ trackCount }) => trackCount === 0)
    .map(({ danceId }) => danceId);
  return danceIds.length > 0
    ? { text: formatNoMusicWarning(danceIds), color: "warning" }
    : { text: "Music for every dance", color: "success" };
}

const styles = StyleSheet.create({
  summary: { flex: 1 },
  save: { minWidth: "34%" },
});
