import { useAtomValue } from "jotai";
import type { ReactNode } from "react";

import Icon, { type IconName } from "@/components/ui/Icon";
import Row, { type RowProps } from "@/components/ui/Row";
import { playlistsAtom } from "@/lib/library/playlist-store";
import {
  findDeletedPlaylistIds,
  OPTION_GROUPS,
  type OptionGroupName,
} from "@/lib/rounds/option-summaries";
import type { RoundTemplate } from "@/lib/rounds/template";

const GROUP_ICONS: Record<OptionGroupName, IconName> = {
  heats: "account-group-outline",
  sources: "music-box-multiple-outline",
  filters: "filter-outline",
  tracks: "tune-variant",
  sounds: "bell-ring-outline",
};

type OptionGroupSummaryProps = Pick<RowProps, "titleColor" | "trailing"> & {
  name: OptionGroupName;
  template: RoundTemplate;
};

export default function OptionGroupSummary({
  name,
  template,
  ...rowProps
}: OptionGroupSummaryProps): ReactNode {
  const playlists = useAtomValue(playlistsAtom);
  const { title, summarizeOptions } = OPTION_GROUPS[name];
  const hasWarning =
    name === "sources" &&
    findDeletedPlaylistIds(template.sources.playlists, playlists).length > 0;
  return (
    <Row
      title={title}
      subtitle={summarizeOptions(template, playlists)}
      subtitleColor={hasWarning ? "warning" : undefined}
      leading={<Icon name={GROUP_ICONS[name]} size={24} color="primary" />}
      {...rowProps}
    />
  );
}
