import { router, useNavigation } from "expo-router";
import { useState, type ReactNode } from "react";

import { useAction } from "@/components/hooks/use-action";
import ConfirmSheet from "@/components/ui/ConfirmSheet";
import MenuSheet from "@/components/ui/MenuSheet";
import { requireUnlock } from "@/lib/lock/lock-guard";
import { startRound } from "@/lib/playback/round-controls";
import type { RoundTemplate } from "@/lib/rounds/template";
import {
  deleteTemplate,
  duplicateTemplate,
} from "@/lib/rounds/template-actions";

type TemplateCommand = (template: RoundTemplate) => void;

export type TemplateCommands = {
  startTemplate: TemplateCommand;
  editTemplate: TemplateCommand;
  openMenu: TemplateCommand;
  requestDeletion: TemplateCommand;
  isStarting: boolean;
};

/** Returns what Home can do with a template, and the sheets that this opens. */
export function useTemplateCommands(): {
  commands: TemplateCommands;
  sheets: ReactNode;
} {
  const navigation = useNavigation();
  const [menuTemplate, setMenuTemplate] = useState<RoundTemplate | null>(null);
  const [templateToDelete, setTemplateToDelete] =
    useState<RoundTemplate | null>(null);

  const start = useAction(async (context, { id }: RoundTemplate) => {
    // Home still receives taps while Playback slides in.
    if (navigation.isFocused()) {
      await startRound(context, id);
      router.navigate("/playback");
    }
  });
  const duplication = useAction(duplicateTemplate);
  const deletionRequest = useAction(
    async (context, template: RoundTemplate) => {
      await requireUnlock(context, "roundEditing");
      setTemplateToDelete(template);
    },
  );
  const deletion = useAction(async (context, templateId: string) => {
    setTemplateToDelete(null);
    await deleteTemplate(context, templateId);
  });

  const sheets = (
    <>
      {menuTemplate && (
        <MenuSheet
          title={menuTemplate.name}
          items={[
            {
              label: "Duplicate",
              icon: "content-copy",
              onPress: () => duplication.run(menuTemplate.id),
            },
            {
              label: "Delete",
              icon: "trash-can-outline",
              isDestructive: true,
              onPress: () => deletionRequest.run(menuTemplate),
            },
          ]}
          onClose={() => setMenuTemplate(null)}
        />
      )}
      {templateToDelete && (
        <ConfirmSheet
          title="Delete this round?"
          message={`“${templateToDelete.name}” and its settings will be deleted. Your music and your log stay.`}
          confirmLabel="Delete round"
          isDestructive
          onConfirm={() => deletion.run(templateToDelete.id)}
          onCancel={() => setTemplateToDelete(null)}
        />
      )}
    </>
  );

  return {
    commands: {
      startTemplate: start.run,
      editTemplate: ({ id }) =>
        router.navigate(`/rounds/${encodeURIComponent(id)}`),
      openMenu: setMenuTemplate,
      requestDeletion: deletionRequest.run,
      isStarting: start.isRunning,
    },
    sheets,
  };
}
