import type { ReactNode } from "react";
import { useFormState } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import { useEditedTemplate } from "@/components/rounds/editor/use-edited-template";
import AppText from "@/components/ui/AppText";
import Button from "@/components/ui/Button";
import type { DanceMusic } from "@/lib/rounds/music-availability";
import {
  describeTotalTimeScope,
  formatNoMusicWarning,
  formatTotalTime,
} from "@/lib/rounds/template-summary";
import type { ColorName } from "@/lib/theme";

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
  const hasErrors = Object.keys(useFormState().errors).length > 0;
  const status = describeStatus(assessment, hasErrors);
  return (
    <>
      <View style={styles.summary}>
        <AppText variant="rowTitle">{`${formatTotalTime(template)} ${describeTotalTimeScope(template)}`}</AppText>
        <AppText
          variant="secondary"
          color={status.color}
          numberOfLines={2}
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
  hasErrors: boolean,
): { text: string; color: ColorName } {
  if (hasErrors) {
    return { text: "Check the marked field", color: "error" };
  }
  if (assessment === null) {
    return { text: "Checking your music…", color: "textMuted" };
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
