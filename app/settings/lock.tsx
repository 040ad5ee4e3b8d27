import type { ReactNode } from "react";

import LockGuard from "@/components/lock/LockGuard";
import LockSettingsScreen from "@/components/lock/LockSettingsScreen";

export default function LockSettingsRoute(): ReactNode {
  return (
    <LockGuard area="lockSettings">
      <LockSettingsScreen />
    </LockGuard>
  );
}
