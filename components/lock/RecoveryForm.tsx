import { useState, type ReactNode } from "react";

import { useCodeAttempt } from "@/components/lock/use-code-attempt";
import AppText from "@/components/ui/AppText";
import Button from "@/components/ui/Button";
import ButtonRow from "@/components/ui/ButtonRow";
import TextField from "@/components/ui/TextField";
import { formatDuration } from "@/lib/format";
import { submitRecoveryCode } from "@/lib/lock/code-entry";
import { showMessage } from "@/lib/messages";

export default function RecoveryForm({
  onCancel,
}: {
  onCancel(): void;
}): ReactNode {
  const [text, setText] = useState("");
  const { submit, error, remainingBlockSec } = useCodeAttempt(
    async (context, recoveryCode) => {
      const result = await submitRecoveryCode(context, recoveryCode);
      if (result.status === "correct") {
        showMessage(context.store, "Lock removed. Set a new code in Settings.");
      }
      return result;
    },
  );
  const isBlocked = remainingBlockSec > 0;
  return (
    <>
      <AppText color="textMuted">
        Enter the recovery code that was shown when the code was set. It removes
        the lock. Your music, rounds and log stay.
      </AppText>
      <TextField
        label="Recovery code"
        hint="12 letters and digits. Dashes don't matter."
        autoFocus
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="done"
        value={text}
        error={error}
        onChangeText={setText}
        onSubmitEditing={() => submit(text)}
      />
      <ButtonRow>
        <Button label="Back" variant="tonal" onPress={onCancel} />
        <Button
          label={
            isBlocked
              ? `Wait ${formatDuration(remainingBlockSec)}`
              : "Remove lock"
          }
          isDisabled={isBlocked}
          onPress={() => submit(text)}
        />
      </ButtonRow>
    </>
  );
}
