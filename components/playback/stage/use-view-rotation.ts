import { useSetAtom } from "jotai";
import { useEffect, useState } from "react";

import { useAppContext } from "@/components/hooks/use-app-context";
import { isViewRotatedAtom } from "@/components/shell/RotatableView";
import { showError } from "@/lib/messages";

/**
 * Returns a function that toggles the rotation of the view, or `null` on a
 * device that turns upside down by itself. Unmounting undoes the rotation.
 */
export function useViewRotation(): (() => void) | null {
  const { services, store } = useAppContext();
  const setIsViewRotated = useSetAtom(isViewRotatedAtom);
  const [canDeviceRotate, setCanDeviceRotate] = useState(true);

  useEffect(() => {
    services.display
      .canRotateUpsideDown()
      .then(setCanDeviceRotate, (error: unknown) => showError(store, error));
    return () => setIsViewRotated(false);
  }, [services, store, setIsViewRotated]);

  return canDeviceRotate
    ? null
    : () => setIsViewRotated((isRotated) => !isRotated);
}
