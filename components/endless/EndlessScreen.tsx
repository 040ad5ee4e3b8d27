import { router } from "expo-router";
import { useAtomValue } from "jotai";
import { useState, type ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";

import DanceGrid from "@/components/endless/DanceGrid";
import { useAction } from "@/components/hooks/use-action";
import ImportButton from "@/components/import/ImportButton";
import LibraryGate from "@/components/library/LibraryGate";
import TrackPicker from "@/components/library/TrackPicker";
import Icon from "@/components/ui/Icon";
import PressableRow from "@/components/ui/PressableRow";
import RowGroup from "@/components/ui/RowGroup";
import Screen from "@/components/ui/Screen";
import ScreenHeader from "@/components/ui/ScreenHeader";
import StateView from "@/components/ui/StateView";
import SwitchRow from "@/components/ui/SwitchRow";
import { DANCE_STYLES } from "@/lib/dances/catalog";
import { tracksByIdAtom } from "@/lib/library/track-store";
import type { EndlessSelection } from "@/lib/playback/endless-atoms";
import { startEndless } from "@/lib/playback/endless-controls";
import { SPACING } from "@/lib/theme";

export default function EndlessScreen(): ReactNode {
  const isLibraryEmpty = useAtomValue(tracksByIdAtom).size === 0;
  return (
    <Screen isTab>
      <ScreenHeader title="Endless Player" leading="logo" />
      <LibraryGate>
        {isLibraryEmpty ? (
          <StateView
            artwork="infinity"
            title="No music yet"
            message="Once your music is in the library, pick a dance here and it plays for as long as you like."
          >
            <ImportButton label="Set up music" />
          </StateView>
        ) : (
          <MusicChooser />
        )}
      </LibraryGate>
    </Screen>
  );
}

function MusicChooser(): ReactNode {
  const [autoTempo, setAutoTempo] = useState(true);
  const [isPickingTrack, setIsPickingTrack] = useState(false);
  const playSelection = useAction(
    async (context, selection: EndlessSelection) => {
      setIsPickingTrack(false);
      await startEndless(context, selection);
      router.navigate("/endless-playback");
    },
  );
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <RowGroup>
        <PressableRow
          icon="music-note"
          title="Play one track"
          onPress={() => setIsPickingTrack(true)}
        />
        <SwitchRow
          leading={<Icon name="speedometer" size={24} color="primary" />}
          title="Auto tempo"
          subtitle="Matches each track to your target"
          value={autoTempo}
          onChange={setAutoTempo}
        />
      </RowGroup>
      {DANCE_STYLES.map((style) => (
        <DanceGrid
          key={style}
          danceStyle={style}
          onPlay={(danceId) =>
            playSelection.run({ kind: "dance", danceId, autoTempo })
          }
        />
      ))}
      {isPickingTrack && (
        <TrackPicker
          mode="single"
          title="Play one track"
          onPick={(trackId) =>
            playSelection.run({ kind: "track", trackId, autoTempo })
          }
          onClose={() => setIsPickingTrack(false)}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, padding: SPACING.md, paddingBottom: SPACING.xl },
});
