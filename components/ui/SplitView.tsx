import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useColors } from "@/components/hooks/use-colors";
import { useIsWideLayout } from "@/components/hooks/use-is-wide-layout";

type SplitViewProps = {
  /** Shown in a wide layout only. `null` gives the list the whole width. */
  detail: ReactNode;
  /** The list with its header. It stays mounted when the layout changes. */
  children: ReactNode;
};

export default function SplitView({
  detail,
  children,
}: SplitViewProps): ReactNode {
  const colors = useColors();
  const isWideLayout = useIsWideLayout();
  return (
    <View style={styles.panes}>
      <View style={styles.pane}>{children}</View>
      {isWideLayout && detail !== null && (
        <View
          style={[styles.pane, styles.detail, { borderColor: colors.border }]}
        >
          {detail}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: "row" },
  pane: { flex: 1, minWidth: 0 },
  detail: { borderLeftWidth: 1 },
});
