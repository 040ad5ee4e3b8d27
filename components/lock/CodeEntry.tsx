import { useEffect, useState, type ReactNode } from "react";
import {
  AccessibilityInfo,
  StyleSheet,
  useWindowDimensions,
  View,
} from "react-native";

import CodeDots from "@/components/lock/CodeDots";
import Keypad from "@/components/lock/Keypad";
import AppText from "@/components/ui/AppText";
import { formatDuration } from "@/lib/format";
import { MAX_CODE_LENGTH } from "@/lib/lock/secrets";
import { SPACING, TEXT_VARIANTS } from "@/lib/theme";

/** Below this height, the keypad moves beside the prompt. */
const STACKED_LAYOUT_MIN_HEIGHT = 520;

type CodeEntryProps = {
  prompt: string;
  /** Replaces `prompt` until the next digit. */
  error?: string;
  /** Above 0, a countdown replaces the dots and the keypad is disabled. */
  remainingBlockSec?: number;
  submitLabel: string;
  onSubmit(code: string): void;
  footer?: ReactNode;
};

export default function CodeEntry({
  prompt,
  error,
  remainingBlockSec = 0,
  submitLabel,
  onSubmit,
  footer,
}: CodeEntryProps): ReactNode {
  const [code, setCode] = useState("");
  const isStacked = useWindowDimensions().height >= STACKED_LAYOUT_MIN_HEIGHT;
  const visibleError = code === "" ? error : undefined;
  const isBlocked = remainingBlockSec > 0;

  useEffect(() => {
    if (error !== undefined) {
      AccessibilityInfo.announceForAccessibility(error);
    }
  }, [error]);

  function submitCode(): void {
    setCode("");
    onSubmit(code);
  }

  return (
    <View style={isStacked ? styles.stacked : styles.sideBySide}>
      <View style={!isStacked && styles.pane}>
        <View style={styles.indicator}>
          {isBlocked ? (
            <AppText role="timer" variant="largeNumber" color="error">
              {formatDuration(remainingBlockSec)}
            </AppText>
          ) : (
            <CodeDots
              digitCount={code.length}
              hasError={visibleError !== undefined}
            />
          )}
        </View>
        <AppText
          color={visibleError === undefined ? "textMuted" : "error"}
          style={styles.message}
        >
          {visibleError ?? prompt}
        </AppText>
        {!isStacked && footer}
      </View>
      <View style={!isStacked && styles.pane}>
        <Keypad
          submitLabel={submitLabel}
          isDisabled={isBlocked}
          isEmpty={code === ""}
          onDigit={(digit) =>
            setCode((digits) => (digits + digit).slice(0, MAX_CODE_LENGTH))
          }
          onDelete={() => setCode((digits) => digits.slice(0, -1))}
          onSubmit={submitCode}
        />
      </View>
      {isStacked && footer}
    </View>
  );
}

const styles = StyleSheet.create({
  stacked: { gap: SPACING.sm },
  sideBySide: { flexDirection: "row", alignItems: "center", gap: SPACING.lg },
  pane: { flex: 1 },
  indicator: {
    alignItems: "center",
    justifyContent: "center",
    minHeight: TEXT_VARIANTS.largeNumber.lineHeight,
  },
  // Two lines, so that the sheet keeps its height when the message changes.
  message: {
    minHeight: 2 * TEXT_VARIANTS.body.lineHeight,
    textAlign: "center",
  },
});
