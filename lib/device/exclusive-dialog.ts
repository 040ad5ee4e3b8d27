import { ActionCancelledError } from "@/lib/errors";

export type DialogPresenter = <Result>(
  openDialog: () => Promise<Result>,
) => Promise<Result>;

/**
 * The native pickers, mail composer and share sheet fail when they are opened
 * twice, as by a double tap. The returned function cancels the second call.
 */
export function createExclusivePresenter(): DialogPresenter {
  let isOpen = false;
  return async function presentDialog(openDialog) {
    if (isOpen) {
      throw new ActionCancelledError("The system dialog is already open.");
    }
    isOpen = true;
    try {
      return await openDialog();
    } finally {
      isOpen = false;
    }
  };
}
