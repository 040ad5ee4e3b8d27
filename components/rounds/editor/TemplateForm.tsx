import { zodResolver } from "@hookform/resolvers/zod";
import { useEffect, useState, type ReactNode } from "react";
import { FormProvider, useForm, type FieldErrors } from "react-hook-form";

import { useAction } from "@/components/hooks/use-action";
import { useAppContext } from "@/components/hooks/use-app-context";
import DanceList from "@/components/rounds/editor/DanceList";
import EditorFooter from "@/components/rounds/editor/EditorFooter";
import FurtherOptions from "@/components/rounds/editor/FurtherOptions";
import LeaveGuard from "@/components/rounds/editor/LeaveGuard";
import NameAndStyleCard from "@/components/rounds/editor/NameAndStyleCard";
import NoMusicSheet from "@/components/rounds/editor/NoMusicSheet";
import TimingSection from "@/components/rounds/editor/TimingSection";
import { useDanceEntries } from "@/components/rounds/editor/use-dance-entries";
import { useEditedTemplate } from "@/components/rounds/editor/use-edited-template";
import { useListScroll } from "@/components/rounds/editor/use-list-scroll";
import { useMusicAssessment } from "@/components/rounds/use-music-assessment";
import { navigateBack } from "@/components/ui/navigate-back";
import Screen from "@/components/ui/Screen";
import ScreenHeader from "@/components/ui/ScreenHeader";
import type { DanceMusic } from "@/lib/rounds/dance-music";
import { loadDancesWithoutMusic } from "@/lib/rounds/music-availability";
import { roundTemplateSchema, type RoundTemplate } from "@/lib/rounds/template";
import { saveTemplate } from "@/lib/rounds/template-actions";

type TemplateFormProps = { title: string; initialTemplate: RoundTemplate };

export default function TemplateForm({
  title,
  initialTemplate,
}: TemplateFormProps): ReactNode {
  const { services } = useAppContext();
  const form = useForm<RoundTemplate>({
    defaultValues: initialTemplate,
    resolver: zodResolver(roundTemplateSchema),
    reValidateMode: "onSubmit",
  });
  const { control, formState, handleSubmit, trigger } = form;
  const template = useEditedTemplate(control);
  const danceEntries = useDanceEntries(control);
  const assessment = useMusicAssessment(template);
  const listScroll = useListScroll();
  const [dancesWithoutMusic, setDancesWithoutMusic] = useState<DanceMusic[]>(
    [],
  );
  const [isSaved, setIsSaved] = useState(false);

  // The whole form, because a shorter dance can invalidate the signal field.
  useEffect(() => {
    void trigger();
  }, [template, trigger]);

  // After the render in which `LeaveGuard` stopped guarding.
  useEffect(() => {
    if (isSaved) {
      navigateBack();
    }
  }, [isSaved]);

  /** The name and the dances are the form's first fields, the signals its last. */
  function revealErrors(errors: FieldErrors<RoundTemplate>): void {
    services.haptics.playEffect("error");
    if (errors.name || errors.danceIds) {
      listScroll.scrollToStart();
    } else {
      listScroll.scrollToEnd();
    }
  }

  const save = useAction((context, requiresMusic: boolean) =>
    handleSubmit(async (validTemplate) => {
      const warnings = requiresMusic
        ? await loadDancesWithoutMusic(context, validTemplate)
        : [];
      setDancesWithoutMusic(warnings);
      if (warnings.length === 0) {
        await saveTemplate(context, validTemplate);
        setIsSaved(true);
      }
    }, revealErrors)(),
  );

  return (
    <FormProvider {...form}>
      <Screen
        footer={
          <EditorFooter
            assessment={assessment}
            isSaving={save.isRunning || isSaved}
            onSave={() => save.run(true)}
          />
        }
      >
        <ScreenHeader title={title} leading="back" />
        <DanceList
          listScroll={listScroll}
          danceEntries={danceEntries}
          assessment={assessment}
          header={
            <NameAndStyleCard onResetDances={danceEntries.resetEntries} />
          }
          footer={
            <>
              <TimingSection />
              <FurtherOptions />
            </>
          }
        />
      </Screen>
      {dancesWithoutMusic.length > 0 && (
        <NoMusicSheet
          dancesWithoutMusic={dancesWithoutMusic}
          onConfirm={() => save.run(false)}
          onCancel={() => setDancesWithoutMusic([])}
        />
      )}
      <LeaveGuard hasUnsavedChanges={formState.isDirty && !isSaved} />
    </FormProvider>
  );
}
