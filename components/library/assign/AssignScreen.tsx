import type { ReactNode } from "react";

import AssignQueue from "@/components/library/assign/AssignQueue";
import LibraryGate from "@/components/library/LibraryGate";
import LockGuard from "@/components/lock/LockGuard";
import Screen from "@/components/ui/Screen";
import ScreenHeader from "@/components/ui/ScreenHeader";

export default function AssignScreen(): ReactNode {
  return (
    <LockGuard area="libraryEditing">
      <Screen>
        <ScreenHeader title="Which dance?" leading="back" />
        <LibraryGate>
          <AssignQueue />
        </LibraryGate>
      </Screen>
    </LockGuard>
  );
}
