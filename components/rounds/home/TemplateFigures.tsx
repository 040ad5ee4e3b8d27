import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import AppText from "@/components/ui/AppText";
import Card from "@/components/ui/Card";
import Statistics from "@/components/ui/Statistics";
import { STYLE_NAMES } from "@/lib/dances/catalog";
import { formatDuration } from "@/lib/format";
import {
  buildRoundSchedule,
  computeScheduleDurationSec,
} from "@/lib/rounds/schedule";
import type { RoundTemplate } from "@/lib/rounds/template";
import { describeTotalTimeScope } from "@/lib/rounds/template-summary";
import { SPACING } from "@/lib/theme";

/** The template's name and its main figures. */
export default function TemplateFigures({
  template,
}: {
  template: RoundTemplate;
}): ReactNode {
  const { competitionMode, roundCount, breakLengthSec } = template;
  const totalSec = computeScheduleDurationSec(buildRoundSchedule(template));
  return (
    <Card>
      <View style={styles.heading}>
        <AppText variant="sectionLabel">
          {STYLE_NAMES[template.style].full}
        </AppText>
        <AppText role="heading" variant="screenTitle">
          {template.name}
        </AppText>
      </View>
      <Statistics
        items={[
          {
            value: formatDuration(totalSec),
            label: describeTotalTimeScope(template),
          },
          {
            value: String(roundCount),
            label: roundCount === 1 ? "round" : "rounds",
          },
          {
            value: competitionMode ? "Manual" : formatDuration(breakLengthSec),
            label: "breaks",
          },
        ]}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { gap: SPACING.xs },
});
