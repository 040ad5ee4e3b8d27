import BottomSheet, {
  BottomSheetScrollView,
  type BottomSheetBackgroundProps,
} from "@gorhom/bottom-sheet";
import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useColors } from "@/components/hooks/use-colors";
import AppText from "@/components/ui/AppText";
import IconButton from "@/components/ui/IconButton";
import SheetOverlay from "@/components/ui/SheetOverlay";
import {
  MAX_CONTENT_WIDTH,
  RADIUS,
  SPACING,
  TRANSITION_DURATION_MS,
} from "@/lib/theme";

const FULL_HEIGHT_SNAP_POINTS = ["100%"];
const ANIMATION_CONFIG = { duration: TRANSITION_DURATION_MS };

type SheetProps = {
  title: string;
  onClose(): void;
  /**
   * "padded" and "rows" fit their content and scroll when it is too tall.
   * "list" takes the full height and leaves the scrolling to its children.
   */
  layout?: "padded" | "rows" | "list";
  children: ReactNode;
};

/** A bottom sheet. It is open for as long as it is mounted. */
export default function Sheet({
  title,
  onClose,
  layout = "padded",
  children,
}: SheetProps): ReactNode {
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const sideMargin = Math.max(
    insets.left,
    insets.right,
    (width - MAX_CONTENT_WIDTH) / 2,
  );
  const isList = layout === "list";
  const header = (
    <View style={styles.header}>
      <AppText role="heading" variant="cardTitle" style={styles.title}>
        {title}
      </AppText>
      <IconButton
        icon="close"
        variant="plain"
        label="Close"
        onPress={onClose}
      />
    </View>
  );
  return (
    <SheetOverlay label={title} onClose={onClose}>
      <BottomSheet
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        animationConfigs={ANIMATION_CONFIG}
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
        enablePanDownToClose
        enableDynamicSizing={!isList}
        enableContentPanningGesture={!isList}
        snapPoints={isList ? FULL_HEIGHT_SNAP_POINTS : undefined}
        keyboardBlurBehavior="restore"
        topInset={insets.top + SPACING.md}
        onClose={onClose}
        style={{ marginHorizontal: sideMargin }}
      >
        {isList ? (
          // The sheet has no height until it is measured. Without `maxHeight`, a
          // list would mount all of its rows in that first layout.
          <View
            style={[
              styles.list,
              { maxHeight: height, paddingBottom: insets.bottom },
            ]}
          >
            {header}
            {children}
          </View>
        ) : (
          <BottomSheetScrollView keyboardShouldPersistTaps="handled">
            {header}
            <View
              style={[
                layout === "padded" && styles.padded,
                { paddingBottom: insets.bottom + SPACING.lg },
              ]}
            >
              {children}
            </View>
          </BottomSheetScrollView>
        )}
      </BottomSheet>
    </SheetOverlay>
  );
}

// The library's own background and handle announce themselves as sliders.
function SheetBackground({ style }: BottomSheetBackgroundProps): ReactNode {
  const colors = useColors();
  return (
    <View
      style={[style, styles.background, { backgroundColor: colors.surface }]}
    />
  );
}

function SheetHandle(): ReactNode {
  const colors = useColors();
  return <View style={[styles.handle, { backgroundColor: colors.border }]} />;
}

const styles = StyleSheet.create({
  background: {
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  handle: {
    alignSelf: "center",
    width: 40,
    height: 4,
    marginTop: SPACING.sm,
    borderRadius: RADIUS.pill,
  },
  header: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
  },
  title: { flex: 1, paddingVertical: SPACING.sm },
  list: { flex: 1 },
  padded: { gap: SPACING.md, paddingHorizontal: SPACING.lg },
});
