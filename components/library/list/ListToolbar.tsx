import { useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";

import ChoiceRow from "@/components/ui/ChoiceRow";
import SectionLabel from "@/components/ui/SectionLabel";
import Sheet from "@/components/ui/Sheet";
import ToolbarButton from "@/components/ui/ToolbarButton";
import { formatCount } from "@/lib/format";
import { TRACK_ORDERS, type TrackOrder } from "@/lib/library/track-order";
import { SPACING } from "@/lib/theme";

const ORDER_LABELS: Record<TrackOrder, string> = {
  title: "Title",
  artist: "Artist",
  dance: "Dance",
  tempo: "Tempo",
  rating: "Rating",
  newest: "Newest",
};

type ListToolbarProps = {
  trackCount: number;
  order: TrackOrder;
  onOrderChange(order: TrackOrder): void;
  /** Absent while tracks are being selected. */
  onStartSelection?(): void;
};

export default function ListToolbar({
  trackCount,
  order,
  onOrderChange,
  onStartSelection,
}: ListToolbarProps): ReactNode {
  const [isChoosingOrder, setIsChoosingOrder] = useState(false);
  return (
    <>
      <SectionLabel
        title={formatCount(trackCount, "track")}
        trailing={
          <>
            <ToolbarButton
              label={ORDER_LABELS[order]}
              accessibilityLabel={`Sort, now by ${ORDER_LABELS[order]}`}
              icon="sort"
              compactIcon="sort"
              variant="text"
              onPress={() => setIsChoosingOrder(true)}
              style={styles.button}
            />
            {onStartSelection && (
              <ToolbarButton
                label="Select"
                icon="checkbox-marked-outline"
                compactIcon="checkbox-marked-outline"
                variant="text"
                onPress={onStartSelection}
                style={styles.button}
              />
            )}
          </>
        }
      />
      {isChoosingOrder && (
        <Sheet
          title="Sort by"
          layout="rows"
          onClose={() => setIsChoosingOrder(false)}
        >
          {TRACK_ORDERS.map((option) => (
            <ChoiceRow
              key={option}
              role="radio"
              title={ORDER_LABELS[option]}
              isChecked={option === order}
              onPress={() => {
                setIsChoosingOrder(false);
                onOrderChange(option);
              }}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { flexShrink: 1, gap: SPACING.xs, paddingHorizontal: SPACING.sm },
});
