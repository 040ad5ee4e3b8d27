import type { ReactNode } from "react";

import { useAndroidBack } from "@/components/hooks/use-android-back";
import { getSelectAllProps } from "@/components/library/select-all-props";
import type { TrackSelection } from "@/components/library/use-track-selection";
import ScreenHeader from "@/components/ui/ScreenHeader";
import ToolbarButton from "@/components/ui/ToolbarButton";
import { formatInteger } from "@/lib/format";
import type { Track } from "@/lib/library/track";

type SelectionHeaderProps = {
  selection: TrackSelection;
  listedTracks: readonly Track[];
  onClose(): void;
};

export default function SelectionHeader({
  selection,
  listedTracks,
  onClose,
}: SelectionHeaderProps): ReactNode {
  useAndroidBack(onClose);
  return (
    <ScreenHeader
      title={`${formatInteger(selection.selectedIds.size)} selected`}
      leading="close"
      onLeadingPress={onClose}
    >
      <ToolbarButton
        {...getSelectAllProps(selection, listedTracks)}
        compactIcon="check-all"
      />
    </ScreenHeader>
  );
}
