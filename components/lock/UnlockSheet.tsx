import { useState, type ReactNode } from "react";

import { useAppContext } from "@/components/hooks/use-app-context";
import CodeEntry from "@/components/lock/CodeEntry";
import RecoveryForm from "@/components/lock/RecoveryForm";
import { UNLOCK_PROMPTS } from "@/components/lock/scope-text";
import { useCodeAttempt } from "@/components/lock/use-code-attempt";
import Button from "@/components/ui/Button";
import Sheet from "@/components/ui/Sheet";
import { submitCode } from "@/lib/lock/code-entry";
import { cancelUnlockRequest, type LockScope } from "@/lib/lock/lock-guard";

export default function UnlockSheet({
  scope,
}: {
  scope: LockScope;
}): ReactNode {
  const { store } = useAppContext();
  const [isRecovering, setIsRecovering] = useState(false);
  return (
    <Sheet
      title={isRecovering ? "Forgot the code?" : "Enter code"}
      onClose={() => cancelUnlockRequest(store)}
    >
      {isRecovering ? (
        <RecoveryForm onCancel={() => setIsRecovering(false)} />
      ) : (
        <CodeForm scope={scope} onForgotCode={() => setIsRecovering(true)} />
      )}
    </Sheet>
  );
}

function CodeForm({
  scope,
  onForgotCode,
}: {
  scope: LockScope;
  onForgotCode(): void;
}): ReactNode {
  const { submit, error, remainingBlockSec } = useCodeAttempt(submitCode);
  return (
    <CodeEntry
      prompt={UNLOCK_PROMPTS[scope]}
      error={error}
      remainingBlockSec={remainingBlockSec}
      submitLabel="Unlock"
      onSubmit={submit}
      footer={
        <Button
          label="Forgot the code?"
          variant="text"
          onPress={onForgotCode}
        />
      }
    />
  );
}
