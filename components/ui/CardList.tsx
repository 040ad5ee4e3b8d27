import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { useEffect, useRef, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import RowGroupItem from "@/components/ui/RowGroupItem";
import { CENTERED_COLUMN, SPACING } from "@/lib/theme";

// FlashList would otherwise follow the top row to its index in a new order.
const VISIBLE_POSITION_OPTIONS = { disabled: true };

type CardListProps<Item> = {
  items: readonly Item[];
  renderRow(item: Item): ReactNode;
  /** The list scrolls to its top when this value changes. */
  scrollResetKey?: unknown;
  header?: ReactElement;
  emptyState?: ReactElement;
};

/** A virtualized list whose rows form one card. */
export default function CardList<Item extends { id: string }>({
  items,
  renderRow,
  scrollResetKey,
  header,
  emptyState,
}: CardListProps<Item>): ReactNode {
  const listRef = useRef<FlashListRef<Item>>(null);
  useEffect(() => {
    listRef.current?.scrollToTop();
  }, [scrollResetKey]);

  return (
    <View style={styles.column}>
      <FlashList
        ref={listRef}
        data={items}
        keyExtractor={getItemId}
        renderItem={({ item, index }) => (
          <RowGroupItem
            isFirst={index === 0}
            isLast={index === items.length - 1}
          >
            {renderRow(item)}
          </RowGroupItem>
        )}
        ListHeaderComponent={header}
        ListEmptyComponent={emptyState}
        maintainVisibleContentPosition={VISIBLE_POSITION_OPTIONS}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
    </View>
  );
}

function getItemId({ id }: { id: string }): string {
  return id;
}

const styles = StyleSheet.create({
  column: {
    flex: 1,
    ...CENTERED_COLUMN,
  },
  content: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.md },
});
