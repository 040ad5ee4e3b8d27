import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { TemplateCommands } from "@/components/rounds/home/use-template-commands";
import Button from "@/components/ui/Button";
import IconButton from "@/components/ui/IconButton";
import type { RoundTemplate } from "@/lib/rounds/template";
import { SPACING } from "@/lib/theme";

const LARGE_BUTTON_SIZE = 60;

type TemplateActionsProps = {
  template: RoundTemplate;
  commands: TemplateCommands;
  isLarge?: boolean;
};

export default function TemplateActions({
  template,
  commands,
  isLarge = false,
}: TemplateActionsProps): ReactNode {
  return (
    <View style={styles.actions}>
      <Button
        label="Start"
        icon="play"
        isLoading={commands.isStarting}
        onPress={() => commands.startTemplate(template)}
        style={[styles.start, isLarge && styles.largeStart]}
      />
      <IconButton
        icon="pencil-outline"
        label="Edit"
        onPress={() => commands.editTemplate(template)}
        style={isLarge && styles.largeIcon}
      />
      <IconButton
        icon="dots-horizontal"
        label="More"
        onPress={() => commands.openMenu(template)}
        style={isLarge && styles.largeIcon}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexGrow: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
  },
  start: { flex: 1 },
  largeStart: { minHeight: LARGE_BUTTON_SIZE },
  largeIcon: { width: LARGE_BUTTON_SIZE, height: LARGE_BUTTON_SIZE },
});
