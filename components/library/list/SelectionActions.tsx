import { useState, type ComponentType, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import AddToPlaylistSheet from "@/components/library/edit-sheets/AddToPlaylistSheet";
import AssignDanceSheet from "@/components/library/edit-sheets/AssignDanceSheet";
import DeleteTracksSheet from "@/components/library/edit-sheets/DeleteTracksSheet";
import RateTracksSheet from "@/components/library/edit-sheets/RateTracksSheet";
import type { TrackSheetProps } from "@/components/library/edit-sheets/track-sheet-props";
import AppText from "@/components/ui/AppText";
import Icon, { type IconName } from "@/components/ui/Icon";
import Touchable from "@/components/ui/Touchable";
import {
  DISABLED_OPACITY,
  RADIUS,
  SPACING,
  TOUCH_TARGET_SIZE,
  type ColorName,
} from "@/lib/theme";

type SelectionAction = {
  label: string;
  accessibilityLabel: string;
  icon: IconName;
  color: ColorName;
  ActionSheet: ComponentType<TrackSheetProps>;
};

const SELECTION_ACTIONS: readonly SelectionAction[] = [
  {
    label: "Dance",
    accessibilityLabel: "Assign dance",
    icon: "dance-ballroom",
    color: "primary",
    ActionSheet: AssignDanceSheet,
  },
  {
    label: "Rate",
    accessibilityLabel: "Rate",
    icon: "star-outline",
    color: "primary",
    ActionSheet: RateTracksSheet,
  },
  {
    label: "Playlist",
    accessibilityLabel: "Add to playlist",
    icon: "playlist-plus",
    color: "primary",
    ActionSheet: AddToPlaylistSheet,
  },
  {
    label: "Delete",
    accessibilityLabel: "Delete",
    icon: "trash-can-outline",
    color: "error",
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
  const isDisabled = selectedIds.size === 0;
  return (
    <View style={[styles.bar, isDisabled && styles.disabled]}>
      {SELECTION_ACTIONS.map((action) => (
        <Touchable
          key={action.label}
          aria-label={action.accessibilityLabel}
          disabled={isDisabled}
          onPress={() => setOpenAction(action)}
          style={styles.action}
        >
          <Icon name={action.icon} size={24} color={action.color} />
          <AppText
            variant="caption"
            color={action.color}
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
  bar: { flex: 1, flexDirection: "row", marginVertical: -SPACING.sm },
  disabled: { opacity: DISABLED_OPACITY },
  action: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    minHeight: TOUCH_TARGET_SIZE,
    borderRadius: RADIUS.button,
  },
});
