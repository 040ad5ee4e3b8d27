import type { LockScope } from "@/lib/lock/lock-guard";

export const LOCKED_TITLES: Record<LockScope, string> = {
  roundEditing: "Round editing is locked",
  libraryEditing: "Library editing is locked",
  settings: "Settings are locked",
  lockSettings: "The lock is on",
  anyArea: "Restoring is locked",
};

export const UNLOCK_PROMPTS: Record<LockScope, string> = {
  roundEditing: "Enter the code to edit rounds.",
  libraryEditing: "Enter the code to edit the library.",
  settings: "Enter the code to make changes.",
  lockSettings: "Enter the code to change the lock.",
  anyArea: "Enter the code to restore a backup.",
};
