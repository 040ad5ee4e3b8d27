import { useRef, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Swipeable, {
  type SwipeableMethods,
} from "react-native-gesture-handler/ReanimatedSwipeable";

import { useColors } from "@/components/hooks/use-colors";
import Icon from "@/components/ui/Icon";
import { RADIUS, SPACING } from "@/lib/theme";

const PANEL_WIDTH = 88;

type SwipeToDeleteProps = {
  /** Asks for confirmation. The card slides back meanwhile. */
  onDelete(): void;
  /** A card, which must offer deletion as an accessibility action too. */
  children: ReactNode;
};

export default function SwipeToDelete({
  onDelete,
  children,
}: SwipeToDeleteProps): ReactNode {
  const colors = useColors();
  const swipeableRef = useRef<SwipeableMethods>(null);
  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      onSwipeableWillOpen={() => {
        swipeableRef.current?.close();
        onDelete();
      }}
      renderRightActions={() => (
        <View style={[styles.panel, { backgroundColor: colors.error }]}>
          <Icon name="trash-can-outline" size={28} color="errorContainer" />
        </View>
      )}
      containerStyle={styles.container}
    >
      {children}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  container: { borderRadius: RADIUS.card },
  panel: {
    alignItems: "center",
    justifyContent: "center",
    width: PANEL_WIDTH,
    marginLeft: SPACING.sm,
    borderRadius: RADIUS.card,
  },
});
