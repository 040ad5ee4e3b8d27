import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import AppText from "@/components/ui/AppText";
import Button from "@/components/ui/Button";
import ButtonRow from "@/components/ui/ButtonRow";
import ProgressBar from "@/components/ui/ProgressBar";
import Sheet from "@/components/ui/Sheet";
import { formatCount, formatInteger } from "@/lib/format";
import type { ImportProgress } from "@/lib/library/import/import-audio-files";
import { getProgressFraction } from "@/lib/library/import/import-job";
import { SPACING } from "@/lib/theme";

type ImportProgressSheetProps = {
  progress: ImportProgress;
  isCancelling: boolean;
  onCancel(): void;
  onHide(): void;
};

export default function ImportProgressSheet({
  progress,
  isCancelling,
  onCancel,
  onHide,
}: ImportProgressSheetProps): ReactNode {
  const isCopying = progress.step === "copying";
  return (
    <Sheet title="Importing music" onClose={onHide}>
      <View style={styles.count}>
        <AppText variant="largeNumber">
          {formatInteger(isCopying ? progress.doneCount : progress.fileCount)}
        </AppText>
        <AppText color="textMuted">
          {isCopying
            ? `of ${formatCount(progress.fileCount, "file")}`
            : "found so far"}
        </AppText>
      </View>
      <ProgressBar
        label="Import progress"
        fraction={getProgressFraction(progress)}
      />
      <AppText variant="label" numberOfLines={1} ellipsizeMode="middle">
        {isCopying ? progress.fileName : "Looking for music…"}
      </AppText>
      <AppText variant="secondary">
        You can use the app meanwhile, but keep it open. If you cancel, the
        tracks imported so far stay in your library.
      </AppText>
      <ButtonRow>
        <Button
          label={isCancelling ? "Stopping" : "Cancel"}
          variant="tonal"
          isLoading={isCancelling}
          onPress={onCancel}
        />
        <Button label="Hide" onPress={onHide} />
      </ButtonRow>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  count: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    gap: SPACING.sm,
  },
});
