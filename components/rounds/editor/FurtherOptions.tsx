import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import FilterOptions from "@/components/rounds/editor/FilterOptions";
import HeatOptions from "@/components/rounds/editor/HeatOptions";
import SoundOptions from "@/components/rounds/editor/SoundOptions";
import SourceOptions from "@/components/rounds/editor/SourceOptions";
import TrackOptions from "@/components/rounds/editor/TrackOptions";
import SectionLabel from "@/components/ui/SectionLabel";
import { SPACING } from "@/lib/theme";

export default function FurtherOptions(): ReactNode {
  return (
    <View>
      <SectionLabel title="More options" />
      <View style={styles.groups}>
        <HeatOptions />
        <SourceOptions />
        <FilterOptions />
        <TrackOptions />
        <SoundOptions />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  groups: { gap: SPACING.sm },
});
