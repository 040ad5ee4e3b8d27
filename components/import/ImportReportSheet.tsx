import { router } from "expo-router";
import { useAtomValue } from "jotai";
import { useMemo, type ReactNode } from "react";
import { useWindowDimensions } from "react-native";

import { useAppContext } from "@/components/hooks/use-app-context";
import DanceCountGrid from "@/components/import/DanceCountGrid";
import ImportTotals from "@/components/import/ImportTotals";
import RejectedFiles from "@/components/import/RejectedFiles";
import AssignBanner from "@/components/library/assign/AssignBanner";
import AppText from "@/components/ui/AppText";
import Banner from "@/components/ui/Banner";
import Button, { type ButtonProps } from "@/components/ui/Button";
import ButtonRow from "@/components/ui/ButtonRow";
import Divider from "@/components/ui/Divider";
import FooterBar from "@/components/ui/FooterBar";
import ScreenContent from "@/components/ui/ScreenContent";
import Sheet from "@/components/ui/Sheet";
import { formatCount } from "@/lib/format";
import type { ImportReport } from "@/lib/library/import/import-audio-files";
import { summarizeImport } from "@/lib/library/import/import-summary";
import { tracksByIdAtom } from "@/lib/library/track-store";
import { templatesAtom } from "@/lib/rounds/template-store";

/** At a font scale of 1, the height of a report without its dances. */
const BASE_REPORT_HEIGHT = 480;
const HEIGHT_PER_DANCE = 24;

type ImportReportSheetProps = {
  report: ImportReport;
  onClose(): void;
  onChooseAgain(): void;
};

function getTitle({
  results,
  remainingCount,
  isCancelled,
}: ImportReport): string {
  if (remainingCount > 0 || isCancelled) {
    return "Import stopped";
  }
  if (results.length === 0) {
    return "No music found";
  }
  return results.every(({ status }) => status === "rejected")
    ? "Nothing imported"
    : "Import complete";
}

function getExplanation({
  results,
  remainingCount,
  isCancelled,
}: ImportReport): string | null {
  if (remainingCount > 0) {
    return `${formatCount(remainingCount, "file")} left. Import the same music again to continue; nothing is added twice.`;
  }
  if (isCancelled) {
    return "Your library is unchanged.";
  }
  return results.length === 0
    ? "That folder has no audio files. Choose the folder that holds your tracks."
    : null;
}

export default function ImportReportSheet({
  report,
  onClose,
  onChooseAgain,
}: ImportReportSheetProps): ReactNode {
  const { store } = useAppContext();
  const hasRounds = useAtomValue(templatesAtom).length > 0;
  // Read once, since the analysis changes the tracks many times a second.
  const summary = useMemo(
    () => summarizeImport(report, store.get(tracksByIdAtom)),
    [report, store],
  );
  const { danceCounts, rejections } = summary;
  const explanation = getExplanation(report);
  const hasMusic = report.results.length > rejections.length;
  const { height, fontScale } = useWindowDimensions();
  // A report that would push its buttons out of view scrolls above them.
  const isFullHeight =
    danceCounts.length > 0 &&
    height / fontScale <
      BASE_REPORT_HEIGHT + danceCounts.length * HEIGHT_PER_DANCE;

  function createRound(): void {
    onClose();
    router.navigate("/rounds/new");
  }

  function getNextStep(): ButtonProps | null {
    if (!hasMusic) {
      return { label: "Choose again", onPress: onChooseAgain };
    }
    return !hasRounds && danceCounts.length > 0
      ? { label: "Create round", onPress: createRound }
      : null;
  }

  const nextStep = getNextStep();
  const buttons = (
    <ButtonRow>
      <Button
        label="Done"
        variant={nextStep ? "tonal" : "primary"}
        onPress={onClose}
      />
      {nextStep && <Button {...nextStep} />}
    </ButtonRow>
  );
  const content = (
    <>
      {report.failureMessage !== null && (
        <Banner
          tone="error"
          icon="alert-circle-outline"
          text={report.failureMessage}
        />
      )}
      {explanation !== null && (
        <AppText color="textMuted">{explanation}</AppText>
      )}
      {hasMusic && <ImportTotals summary={summary} />}

      {danceCounts.length > 0 && (
        <>
          <Divider />
          <DanceCountGrid danceCounts={danceCounts} />
        </>
      )}
      {summary.importedCount > 0 && <AssignBanner onNavigate={onClose} />}
      {rejections.length > 0 && <RejectedFiles rejections={rejections} />}
    </>
  );

  return (
    <Sheet
      title={getTitle(report)}
      layout={isFullHeight ? "list" : "padded"}
      onClose={onClose}
    >
      {isFullHeight ? (
        <>
          <ScreenContent>{content}</ScreenContent>
          <FooterBar>{buttons}</FooterBar>
        </>
      ) : (
        <>
          {content}
          {buttons}
        </>
      )}
    </Sheet>
  );
}
