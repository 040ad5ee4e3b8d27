import { useState, type ReactNode } from "react";

import TrackPicker from "@/components/library/TrackPicker";
import OptionGroupCard from "@/components/rounds/editor/OptionGroupCard";
import SignalRows from "@/components/rounds/editor/SignalRows";
import { useEditedTemplate } from "@/components/rounds/editor/use-edited-template";
import { useTemplateField } from "@/components/rounds/editor/use-template-field";
import PressableRow from "@/components/ui/PressableRow";
import SwitchRow from "@/components/ui/SwitchRow";
import { formatInteger } from "@/lib/format";
import { TEMPLATE_LIMITS } from "@/lib/rounds/template";

const INITIAL_DANCE_WARN_SEC = 10;
const INITIAL_BREAK_WARN_SEC = 5;

export default function SoundOptions(): ReactNode {
  const { competitionMode } = useEditedTemplate();
  const breakTrackIds = useTemplateField("breakTrackIds");
  const announceDances = useTemplateField("announceDances");
  const danceWarnSec = useTemplateField("signals.danceWarnSec");
  const breakWarnSec = useTemplateField("signals.breakWarnSec");
  const [isPicking, setIsPicking] = useState(false);
  const breakTrackCount = breakTrackIds.value.length;
  return (
    <>
      <OptionGroupCard
        name="sounds"
        hasError={Boolean(danceWarnSec.error ?? breakWarnSec.error)}
      >
        <PressableRow
          title="Break tracks"
          subtitle="Such as applause or announcements"
          value={
            breakTrackCount === 0 ? "None" : formatInteger(breakTrackCount)
          }
          onPress={() => setIsPicking(true)}
        />
        <SwitchRow
          title="Announce the next dance"
          subtitle="Spoken in breaks and the lead-in"
          {...announceDances}
        />
        <SignalRows
          title="Signal in dances"
          stepperTitle="Dance signal"
          initialSec={INITIAL_DANCE_WARN_SEC}
          phaseRange={TEMPLATE_LIMITS.danceLengthSec}
          {...danceWarnSec}
        />
        {!competitionMode && (
          <SignalRows
            title="Signal in breaks"
            stepperTitle="Break signal"
            initialSec={INITIAL_BREAK_WARN_SEC}
            phaseRange={TEMPLATE_LIMITS.breakLengthSec}
            {...breakWarnSec}
          />
        )}
      </OptionGroupCard>
      {isPicking && (
        <TrackPicker
          title="Break tracks"
          mode="multiple"
          initialTrackIds={breakTrackIds.value}
          onConfirm={(trackIds) => {
            setIsPicking(false);
            breakTrackIds.onChange(trackIds);
          }}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
