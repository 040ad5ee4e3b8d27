import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import EditorScreen from "@/components/rounds/editor/EditorScreen";

export default function EditRoundRoute(): ReactNode {
  const { templateId } = useLocalSearchParams<{ templateId: string }>();
  return <EditorScreen key={templateId} templateId={templateId} />;
}
