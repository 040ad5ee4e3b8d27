import type { ReactNode } from "react";

import LockGuard from "@/components/lock/LockGuard";
import DancesScreen from "@/components/settings/DancesScreen";

export default function DancesRoute(): ReactNode {
  return (
    <LockGuard area="settings">
      <DancesScreen />
    </LockGuard>
  );
}
