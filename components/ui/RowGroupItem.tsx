import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useColors } from "@/components/hooks/use-colors";
import Divider from "@/components/ui/Divider";
import { RADIUS } from "@/lib/theme";

type RowGroupItemProps = {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
};

/** One row's share of a `RowGroup`, for virtualized and draggable lists. */
export default function RowGroupItem({
  isFirst,
  isLast,
  children,
}: RowGroupItemProps): ReactNode {
  const colors = useColors();
  return (
    <View
      style={[
        styles.item,
        isFirst && styles.first,
        isLast && styles.last,
        { backgroundColor: colors.surface, borderColor: colors.border },
      ]}
    >
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  item: { borderLeftWidth: 1, borderRightWidth: 1, overflow: "hidden" },
  first: {
    borderTopWidth: 1,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
});
