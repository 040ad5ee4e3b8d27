import { useState, type ReactNode } from "react";

import { useAppContext } from "@/components/hooks/use-app-context";
import LockGuard from "@/components/lock/LockGuard";
import TemplateForm from "@/components/rounds/editor/TemplateForm";
import Button from "@/components/ui/Button";
import { navigateBack } from "@/components/ui/navigate-back";
import Screen from "@/components/ui/Screen";
import ScreenHeader from "@/components/ui/ScreenHeader";
import StateView from "@/components/ui/StateView";
import { createTemplateDraft } from "@/lib/rounds/template-actions";
import { findTemplate } from "@/lib/rounds/template-store";

/** Without `templateId`, edits a new round. */
export default function EditorScreen({
  templateId,
}: {
  templateId?: string;
}): ReactNode {
  const context = useAppContext();
  const isNew = templateId === undefined;
  const [initialTemplate] = useState(() =>
    isNew
      ? createTemplateDraft(context, "standard")
      : findTemplate(context.store, templateId),
  );
  const title = isNew ? "New round" : "Edit round";
  return (
    <LockGuard area="roundEditing">
      {initialTemplate ? (
        <TemplateForm title={title} initialTemplate={initialTemplate} />
      ) : (
        <Screen>
          <ScreenHeader title={title} leading="back" />
          <StateView
            artwork="trophy-broken"
            title="Round not found"
            message="It may have been deleted. Choose another round, or create a new one."
          >
            <Button label="Show my rounds" onPress={navigateBack} />
          </StateView>
        </Screen>
      )}
    </LockGuard>
  );
}
