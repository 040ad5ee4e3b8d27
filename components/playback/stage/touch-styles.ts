import { StyleSheet } from "react-native";

/** Every view on the stage lets touches through to `GestureSurface`. */
export const touchStyles = StyleSheet.create({
  /** For a view without controls. */
  passive: { pointerEvents: "none" },
  /** For a view whose children may be controls. */
  container: { pointerEvents: "box-none" },
});
