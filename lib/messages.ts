import { atom } from "jotai/vanilla";

import type { AppStore } from "@/lib/app-context";
import { ActionCancelledError, describeError } from "@/lib/errors";

export type Message = { text: string; tone: "info" | "error" };

/** The message in the message bar, or `null` when it is hidden. */
export const messageAtom = atom<Message | null>(null);

export function showMessage(store: AppStore, text: string): void {
  store.set(messageAtom, { text, tone: "info" });
}

export function showError(store: AppStore, error: unknown): void {
  if (!(error instanceof ActionCancelledError)) {
    store.set(messageAtom, { text: describeError(error), tone: "error" });
  }
}
