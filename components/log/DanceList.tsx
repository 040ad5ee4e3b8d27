import { FlashList } from "@shopify/flash-list";
import { useMemo, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import DanceRow from "@/components/log/DanceRow";
import Banner from "@/components/ui/Banner";
import RowGroupItem from "@/components/ui/RowGroupItem";
import SectionLabel from "@/components/ui/SectionLabel";
import type { LogItem } from "@/lib/log/log-entry";
import { groupItemsByDance, type DanceItems } from "@/lib/log/log-totals";
import { CENTERED_COLUMN, SPACING } from "@/lib/theme";

type DanceListProps = { items: readonly LogItem[]; header: ReactElement };

/** The dances of a log entry, in one card per round. */
export default function DanceList({
  items,
  header,
}: DanceListProps): ReactNode {
  const dances = useMemo(() => groupItemsByDance(items), [items]);
  const hasRounds = items.some(({ roundIndex }) => roundIndex > 0);
  const hasHeats = items.some(({ heatIndex }) => heatIndex > 0);

  function renderDance(dance: DanceItems, index: number): ReactElement {
    const [{ roundIndex }] = dance;
    const isFirst = dances[index - 1]?.[0].roundIndex !== roundIndex;
    const isLast = dances[index + 1]?.[0].roundIndex !== roundIndex;
    return (
      <View style={isFirst && styles.section}>
        {isFirst && (
          <SectionLabel
            title={hasRounds ? `Round ${roundIndex + 1}` : "Dances"}
          />
        )}
        <RowGroupItem isFirst={isFirst} isLast={isLast}>
          <DanceRow items={dance} hasHeats={hasHeats} />
        </RowGroupItem>
      </View>
    );
  }

  return (
    <View style={styles.column}>
      <FlashList
        data={dances}
        renderItem={({ item, index }) => renderDance(item, index)}
        contentContainerStyle={styles.content}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <View style={styles.section}>
            <Banner
              tone="info"
              icon="information-outline"
              text="This round ended before its first dance."
            />
          </View>
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  column: {
    flex: 1,
    ...CENTERED_COLUMN,
  },
  content: { padding: SPACING.md, paddingBottom: SPACING.xl },
  section: { paddingTop: SPACING.sm },
});
