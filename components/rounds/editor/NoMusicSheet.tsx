import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import AppText from "@/components/ui/AppText";
import ConfirmSheet from "@/components/ui/ConfirmSheet";
import DanceTile from "@/components/ui/DanceTile";
import type { DanceMusic } from "@/lib/rounds/dance-music";
import { formatNoMusicWarning } from "@/lib/rounds/template-summary";
import { SPACING } from "@/lib/theme";

type NoMusicSheetProps = {
  dancesWithoutMusic: readonly DanceMusic[];
  onConfirm(): void;
  onCancel(): void;
};

export default function NoMusicSheet({
  dancesWithoutMusic,
  onConfirm,
  onCancel,
}: NoMusicSheetProps): ReactNode {
  return (
    <ConfirmSheet
      title={formatNoMusicWarning(
        dancesWithoutMusic.map(({ danceId }) => danceId),
      )}
      message="A dance without music counts down in silence. Add tracks in the Library, or widen this round’s sources and filters."
      confirmLabel="Save anyway"
      cancelLabel="Keep editing"
      onConfirm={onConfirm}
      onCancel={onCancel}
    >
      {dancesWithoutMusic.map(({ danceId, noMusicCause }) => (
        <View key={danceId} style={styles.cause}>
          <DanceTile danceId={danceId} size={32} />
          <AppText variant="label" style={styles.causeText}>
            {noMusicCause}
          </AppText>
        </View>
      ))}
    </ConfirmSheet>
  );
}

const styles = StyleSheet.create({
  cause: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  causeText: { flex: 1 },
});
