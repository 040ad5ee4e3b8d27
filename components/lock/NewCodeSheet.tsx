import { useState, type ReactNode } from "react";

import { useAction } from "@/components/hooks/use-action";
import CodeEntry from "@/components/lock/CodeEntry";
import Sheet from "@/components/ui/Sheet";
import { setLockCode } from "@/lib/lock/lock-actions";
import { MAX_CODE_LENGTH } from "@/lib/lock/secrets";

type NewCodeSheetProps = {
  onCodeSet(recoveryCode: string): void;
  onClose(): void;
};

/** Asks for a new code twice, then sets it. */
export default function NewCodeSheet({
  onCodeSet,
  onClose,
}: NewCodeSheetProps): ReactNode {
  const [firstEntry, setFirstEntry] = useState<string | null>(null);
  const [error, setError] = useState<string>();
  const isRepeating = firstEntry !== null;

  const submit = useAction(async (context, code: string) => {
    if (!isRepeating) {
      setError(undefined);
      setFirstEntry(code);
    } else if (code === firstEntry) {
      onCodeSet(await setLockCode(context, code));
    } else {
      context.services.haptics.playEffect("error");
      setError("The codes differ. Start again.");
      setFirstEntry(null);
    }
  });

  return (
    <Sheet
      title={isRepeating ? "Repeat the code" : "New code"}
      onClose={onClose}
    >
      <CodeEntry
        prompt={
          isRepeating
            ? "Enter the same code once more."
            : `Choose a code of 1 to ${MAX_CODE_LENGTH} digits.`
        }
        error={error}
        submitLabel={isRepeating ? "Save code" : "Continue"}
        onSubmit={submit.run}
      />
    </Sheet>
  );
}
