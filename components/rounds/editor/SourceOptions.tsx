import { useAtomValue } from "jotai";
import { useState, type ReactNode } from "react";

import OptionGroupCard from "@/components/rounds/editor/OptionGroupCard";
import SourcePicker from "@/components/rounds/editor/SourcePicker";
import { useEditedTemplate } from "@/components/rounds/editor/use-edited-template";
import { useTemplateField } from "@/components/rounds/editor/use-template-field";
import PressableRow from "@/components/ui/PressableRow";
import SwitchRow from "@/components/ui/SwitchRow";
import { isAmericanStyle } from "@/lib/dances/catalog";
import { playlistsAtom } from "@/lib/library/playlist-store";
import { countSources } from "@/lib/rounds/candidates";
import { findDeletedPlaylistIds } from "@/lib/rounds/option-summaries";
import {
  getSourceName,
  SOURCE_KINDS,
  SOURCE_TITLES,
  type SourceKind,
} from "@/lib/rounds/source-choices";

const MAX_NAMED_SOURCE_COUNT = 10;

export default function SourceOptions(): ReactNode {
  const { style } = useEditedTemplate();
  const playlists = useAtomValue(playlistsAtom);
  const sources = useTemplateField("sources");
  const includeOtherStyle = useTemplateField("includeOtherStyle");
  const [openKind, setOpenKind] = useState<SourceKind | null>(null);
  const hasDeletedPlaylist =
    findDeletedPlaylistIds(sources.value.playlists, playlists).length > 0;
  const emptyText = countSources(sources.value) === 0 ? "All" : "None";
  return (
    <>
      <OptionGroupCard name="sources">
        {SOURCE_KINDS.map((kind) => {
          const values = sources.value[kind];
          return (
            <PressableRow
              key={kind}
              title={SOURCE_TITLES[kind]}
              subtitle={values
                .slice(0, MAX_NAMED_SOURCE_COUNT)
                .map((value) => getSourceName(kind, value, playlists))
                .join(", ")}
              subtitleColor={
                kind === "playlists" && hasDeletedPlaylist
                  ? "warning"
                  : undefined
              }
              isSingleLine
              value={values.length === 0 ? emptyText : String(values.length)}
              onPress={() => setOpenKind(kind)}
            />
          );
        })}
        <SwitchRow
          title={`Use ${isAmericanStyle(style) ? "International" : "American"} tracks too`}
          subtitle="Of the same dance, except Rumba"
          {...includeOtherStyle}
        />
      </OptionGroupCard>
      {openKind && (
        <SourcePicker
          kind={openKind}
          values={sources.value[openKind]}
          onChange={(values) =>
            sources.onChange({ ...sources.value, [openKind]: values })
          }
          onClose={() => setOpenKind(null)}
        />
      )}
    </>
  );
}
