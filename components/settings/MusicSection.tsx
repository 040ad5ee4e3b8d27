import { router } from "expo-router";
import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useEdit } from "@/components/hooks/use-edit";
import ChipGroup from "@/components/ui/ChipGroup";
import ControlRow from "@/components/ui/ControlRow";
import Icon from "@/components/ui/Icon";
import PressableRow from "@/components/ui/PressableRow";
import Section from "@/components/ui/Section";
import SwitchRow from "@/components/ui/SwitchRow";
import { dancesAtom } from "@/lib/dances/dance-store";
import { formatTempo, type TempoUnit } from "@/lib/dances/tempo";
import { updateSettings } from "@/lib/settings/settings-actions";
import { settingsAtom } from "@/lib/settings/settings-store";
import { editedDanceIdsAtom } from "@/lib/settings/target-tempi";

const TEMPO_UNIT_OPTIONS: { value: TempoUnit; label: string }[] = [
  { value: "beats", label: "BPM" },
  { value: "bars", label: "Bars" },
];

export default function MusicSection(): ReactNode {
  const { normalizeLoudness, tempoUnit } = useAtomValue(settingsAtom);
  const waltz = useAtomValue(dancesAtom)["standard-waltz"];
  const editedCount = useAtomValue(editedDanceIdsAtom).length;
  const update = useEdit(updateSettings);
  return (
    <Section title="Music">
      <SwitchRow
        leading={<Icon name="volume-high" size={24} color="primary" />}
        title="Normalize loudness"
        subtitle="All tracks equally loud"
        value={normalizeLoudness}
        onChange={(value) => update({ normalizeLoudness: value })}
      />
      <ControlRow
        leading={<Icon name="metronome" size={24} color="primary" />}
        title="Tempo unit"
        subtitle={`Waltz: ${formatTempo(waltz.targetBpm, waltz, tempoUnit)}`}
      >
        <View style={styles.units}>
          <ChipGroup
            label="Tempo unit"
            options={TEMPO_UNIT_OPTIONS}
            value={tempoUnit}
            onChange={(value) => update({ tempoUnit: value })}
          />
        </View>
      </ControlRow>
      <PressableRow
        icon="dance-ballroom"
        title="Dances"
        subtitle="Set each target tempo"
        value={editedCount > 0 ? `${editedCount} changed` : undefined}
        onPress={() => router.navigate("/settings/dances")}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  // Below the title, the chips share the width of the row.
  units: { alignSelf: "stretch", justifyContent: "center" },
});
