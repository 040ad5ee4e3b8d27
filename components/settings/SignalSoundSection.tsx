import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useAction } from "@/components/hooks/use-action";
import ChoiceRow from "@/components/ui/ChoiceRow";
import IconButton from "@/components/ui/IconButton";
import Section from "@/components/ui/Section";
import { playSignalPreview } from "@/lib/playback/signal-player";
import { updateSettings } from "@/lib/settings/settings-actions";
import {
  settingsAtom,
  SIGNAL_SOUNDS,
  type SignalSound,
} from "@/lib/settings/settings-store";
import { SPACING } from "@/lib/theme";

const SOUND_NAMES: Record<SignalSound, string> = {
  beep: "Beep",
  bell: "Bell",
  woodblock: "Woodblock",
};

export default function SignalSoundSection(): ReactNode {
  const { signalSound } = useAtomValue(settingsAtom);
  const preview = useAction(playSignalPreview);
  const select = useAction(async (context, sound: SignalSound) => {
    await updateSettings(context, { signalSound: sound });
    preview.run(sound);
  });
  return (
    <Section
      title="Signal sound"
      footnote="Sounds before a dance or break ends, in rounds with signals on."
    >
      {SIGNAL_SOUNDS.map((sound) => (
        <View key={sound} style={styles.row}>
          <IconButton
            icon="play-circle"
            variant="text"
            label={`Play ${SOUND_NAMES[sound]}`}
            onPress={() => preview.run(sound)}
            style={styles.playButton}
          />
          <View style={styles.choice}>
            <ChoiceRow
              role="radio"
              title={SOUND_NAMES[sound]}
              isChecked={sound === signalSound}
              onPress={() => select.run(sound)}
            />
          </View>
        </View>
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", paddingLeft: SPACING.xs },
  playButton: { zIndex: 1 },
  // Aligns the title with those of rows whose icon is not a button.
  choice: { flex: 1, marginLeft: -SPACING.lg },
});
