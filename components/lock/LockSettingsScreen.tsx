import { useAtomValue } from "jotai";
import { useState, type ReactNode } from "react";

import LockOptions from "@/components/lock/LockOptions";
import NewCodeSheet from "@/components/lock/NewCodeSheet";
import RecoveryCodeView from "@/components/lock/RecoveryCodeView";
import Button from "@/components/ui/Button";
import Screen from "@/components/ui/Screen";
import ScreenHeader from "@/components/ui/ScreenHeader";
import StateView from "@/components/ui/StateView";
import { lockStateAtom } from "@/lib/lock/lock-store";

export default function LockSettingsScreen(): ReactNode {
  const { status } = useAtomValue(lockStateAtom);
  const [isChoosingCode, setIsChoosingCode] = useState(false);
  const [recoveryCode, setRecoveryCode] = useState<string | null>(null);

  function renderContent(): ReactNode {
    if (recoveryCode !== null) {
      return (
        <RecoveryCodeView
          recoveryCode={recoveryCode}
          onDone={() => setRecoveryCode(null)}
        />
      );
    }
    if (status !== "off") {
      return <LockOptions onChangeCode={() => setIsChoosingCode(true)} />;
    }
    return (
      <StateView
        artwork="lock-open-variant-outline"
        title="The lock is off"
        message="With a code, students can start your rounds but can't change them, your music or your settings."
      >
        <Button label="Set a code" onPress={() => setIsChoosingCode(true)} />
      </StateView>
    );
  }

  return (
    <Screen>
      <ScreenHeader title="Settings Lock" leading="back" />
      {renderContent()}
      {isChoosingCode && (
        <NewCodeSheet
          onCodeSet={(newRecoveryCode) => {
            setRecoveryCode(newRecoveryCode);
            setIsChoosingCode(false);
          }}
          onClose={() => setIsChoosingCode(false)}
        />
      )}
    </Screen>
  );
}
