import { useAppContext } from "@/components/hooks/use-app-context";
import type { AppContext } from "@/lib/app-context";
import { showError } from "@/lib/messages";

/** Like `useAction`, but every call applies, as stars and steppers need. */
export function useEdit<Arguments extends unknown[]>(
  edit: (context: AppContext, ...args: Arguments) => Promise<void>,
): (...args: Arguments) => Promise<void> {
  const context = useAppContext();
  return (...args) =>
    edit(context, ...args).catch((error: unknown) =>
      showError(context.store, error),
    );
}
