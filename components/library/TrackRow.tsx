import { useAtomValue } from "jotai";
import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useColors } from "@/components/hooks/use-colors";
import { useIsLargeText } from "@/components/hooks/use-is-large-text";
import RowRating from "@/components/library/RowRating";
import AppText from "@/components/ui/AppText";
import DanceTile from "@/components/ui/DanceTile";
import Icon from "@/components/ui/Icon";
import Row from "@/components/ui/Row";
import Touchable from "@/components/ui/Touchable";
import { formatDanceName } from "@/lib/dances/catalog";
import { dancesAtom } from "@/lib/dances/dance-store";
import { formatTempo } from "@/lib/dances/tempo";
import { formatCount } from "@/lib/format";
import { needsTempoReview, type Track } from "@/lib/library/track";
import { settingsAtom } from "@/lib/settings/settings-store";
import { SPACING } from "@/lib/theme";

type TrackRowProps = {
  track: Track;
  /** A "checkbox" row shows `isSelected` as a check box too. */
  role?: "button" | "checkbox";
  isSelected?: boolean;
  onPress(track: Track): void;
  onLongPress?(track: Track): void;
};

/** Pass stable callbacks, so that a row renders only when its track changes. */
function TrackRow({
  track,
  role = "button",
  isSelected = false,
  onPress,
  onLongPress,
}: TrackRowProps): ReactNode {
  const colors = useColors();
  const dances = useAtomValue(dancesAtom);
  const { tempoUnit } = useAtomValue(settingsAtom);
  const isLargeText = useIsLargeText();
  const isCheckbox = role === "checkbox";
  const isTempoUncertain = needsTempoReview(track, dances);
  const subtitle = formatSubtitle(track);
  const tempoText =
    track.bpm !== null &&
    formatTempo(track.bpm, track.danceId && dances[track.danceId], tempoUnit) +
      (isTempoUncertain ? "?" : "");
  const ratingText = track.rating > 0 && formatCount(track.rating, "star");
  const valueTexts = [tempoText, ratingText].filter(Boolean);

  return (
    <Touchable
      role={role}
      aria-label={[track.title, subtitle, ...valueTexts].join(", ")}
      aria-checked={isCheckbox ? isSelected : undefined}
      onPress={() => onPress(track)}
      onLongPress={onLongPress && (() => onLongPress(track))}
      style={isSelected && { backgroundColor: colors.primaryContainer }}
    >
      <Row
        isSingleLine={!isLargeText}
        title={track.title}
        subtitle={
          isLargeText
            ? `${subtitle}\n${valueTexts.join(" · ")}`.trim()
            : subtitle
        }
        subtitleColor={getSubtitleColor(track)}
        leading={<DanceTile danceId={track.danceId} />}
        trailing={
          <View style={styles.trailing}>
            {!isLargeText && (
              <View style={styles.values}>
                <AppText
                  variant="label"
                  color={isTempoUncertain ? "warning" : "text"}
                >
                  {tempoText || "–"}
                </AppText>
                <RowRating rating={track.rating} />
              </View>
            )}
            {isCheckbox && (
              <Icon
                name={isSelected ? "checkbox-marked" : "checkbox-blank-outline"}
                size={24}
                color={isSelected ? "primary" : "controlBorder"}
              />
            )}
          </View>
        }
      />
    </Touchable>
  );
}

export default memo(TrackRow);

function formatSubtitle(track: Track): string {
  const danceText = track.danceId
    ? formatDanceName(track.danceId) + (track.needsDanceReview ? "?" : "")
    : "No dance";
  return [track.isMissing && "File missing", danceText, track.artist]
    .filter(Boolean)
    .join(" · ");
}

function getSubtitleColor(track: Track): "error" | "warning" | undefined {
  if (track.isMissing) {
    return "error";
  }
  return track.needsDanceReview ? "warning" : undefined;
}

const styles = StyleSheet.create({
  trailing: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  values: { alignItems: "flex-end", gap: 2 },
});
