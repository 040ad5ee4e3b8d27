import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import TemplateActions from "@/components/rounds/home/TemplateActions";
import TemplateFigures from "@/components/rounds/home/TemplateFigures";
import type { TemplateCommands } from "@/components/rounds/home/use-template-commands";
import OptionGroupSummary from "@/components/rounds/OptionGroupSummary";
import { useMusicAssessment } from "@/components/rounds/use-music-assessment";
import AppText from "@/components/ui/AppText";
import DanceTile from "@/components/ui/DanceTile";
import FooterBar from "@/components/ui/FooterBar";
import Row from "@/components/ui/Row";
import ScreenContent from "@/components/ui/ScreenContent";
import Section from "@/components/ui/Section";
import {
  describeDanceMusic,
  formatDanceLength,
  formatDanceNameInStyle,
} from "@/lib/rounds/dance-summary";
import { OPTION_GROUP_NAMES } from "@/lib/rounds/option-summaries";
import type { RoundTemplate } from "@/lib/rounds/template";

type TemplateDetailProps = {
  template: RoundTemplate;
  commands: TemplateCommands;
};

/** The pane beside the list in a wide layout. */
export default function TemplateDetail({
  template,
  commands,
}: TemplateDetailProps): ReactNode {
  const { right, bottom } = useSafeAreaInsets();
  const assessment = useMusicAssessment(template);
  return (
    <>
      <ScreenContent key={template.id}>
        <TemplateFigures template={template} />
        <Section title="Running order">
          {template.danceIds.map((danceId, index) => {
            const music = assessment?.find(
              (entry) => entry.danceId === danceId,
            );
            return (
              <Row
                key={index}
                title={formatDanceNameInStyle(danceId, template.style)}
                subtitle={describeDanceMusic(music)}
                subtitleColor={music?.trackCount === 0 ? "warning" : undefined}
                leading={<DanceTile danceId={danceId} />}
                trailing={
                  <AppText variant="label" style={styles.length}>
                    {formatDanceLength(
                      template.danceLengths[index] ?? template.danceLengthSec,
                    )}
                  </AppText>
                }
              />
            );
          })}
        </Section>
        <Section title="Options">
          {OPTION_GROUP_NAMES.map((name) => (
            <OptionGroupSummary key={name} name={name} template={template} />
          ))}
        </Section>
      </ScreenContent>
      {/* The surface reaches the edges of the window; the buttons stay inside the safe area. */}
      <FooterBar
        style={{
          marginRight: -right,
          paddingRight: right,
          marginBottom: -bottom,
          paddingBottom: bottom,
        }}
      >
        <TemplateActions template={template} commands={commands} isLarge />
      </FooterBar>
    </>
  );
}

const styles = StyleSheet.create({
  length: { maxWidth: "35%", textAlign: "right" },
});
