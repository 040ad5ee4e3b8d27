import { useState, type ComponentType, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useColors } from "@/components/hooks/use-colors";
import AddToPlaylistSheet from "@/components/library/edit-sheets/AddToPlaylistSheet";
import AssignDanceSheet from "@/components/library/edit-sheets/AssignDanceSheet";
import DeleteTracksSheet from "@/components/library/edit-sheets/DeleteTracksSheet";
import RateTracksSheet from "@/components/library/edit-sheets/RateTracksSheet";
import type { TrackSheetProps } from "@/components/library/edit-sheets/track-sheet-props";
import AppText from "@/components/ui/AppText";
import Icon, { type IconName } from "@/components/ui/Icon";
import { TONES, type Tone } from "@/components/ui/tones";
import Touchable from "@/components/ui/Touchable";
import {
  DISABLED_OPACITY,
  RADIUS,
  SPACING,
  TOUCH_TARGET_SIZE,
} from "@/lib/theme";

type SelectionAction = {
  label: string;
  accessibilityLabel: string;
  icon: IconName;
  tone: Tone;
  ActionSheet: ComponentType<TrackSheetProps>;
};

const SELECTION_ACTIONS: readonly SelectionAction[] = [
  {
    label: "Dance",
    accessibilityLabel: "Assign dance",
    icon: "dance-ballroom",
    tone: "info",
    ActionSheet: AssignDanceSheet,
  },
  {
    label: "Rate",
    accessibilityLabel: "Rate",
    icon: "star-outline",
    tone: "info",
    ActionSheet: RateTracksSheet,
  },
  {
    label: "Playlist",
    accessibilityLabel: "Add to playlist",
    icon: "playlist-plus",
    tone: "info",
    ActionSheet: AddToPlaylistSheet,
  },
  {
    label: "Delete",
    accessibilityLabel: "Delete",
    icon: "trash-can-outline",
    tone: "error",
    ActionSheet: DeleteTracksSheet,
  },
];

type SelectionActionsProps = {
  selectedIds: ReadonlySet<string>;
  onDone(): void;
};

export default function SelectionActions({
  selectedIds,
  onDone,
}: SelectionActionsProps): ReactNode {
  const [openAction, setOpenAction] = useState<SelectionAction | null>(null);
  const colors = useColors();
  const isDisabled = selectedIds.size === 0;
  return (
    <View style={[styles.bar, isDisabled && styles.disabled]}>
      {SELECTION_ACTIONS.map((action) => (
        <Touchable
          key={action.label}
          aria-label={action.accessibilityLabel}
          disabled={isDisabled}
          onPress={() => setOpenAction(action)}
          style={[
            styles.action,
            { backgroundColor: colors[TONES[action.tone].background] },
          ]}
        >
          <Icon
            name={action.icon}
            size={24}
            color={TONES[action.tone].content}
          />
          <AppText
            variant="caption"
            color={TONES[action.tone].content}
            maxFontSizeMultiplier={1.4}
          >
            {action.label}
          </AppText>
        </Touchable>
      ))}
      {openAction && (
        <openAction.ActionSheet
          trackIds={Array.from(selectedIds)}
          onDone={onDone}
          onCancel={() => setOpenAction(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flex: 1,
    flexDirection: "row",
    gap: SPACING.sm,
    marginVertical: -SPACING.xs,
  },
  disabled: { opacity: DISABLED_OPACITY },
  action: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    minHeight: TOUCH_TARGET_SIZE,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.button,
  },
});
