import { createContext, useRef, type RefObject } from "react";
import type { View } from "react-native";
import type { FlatList } from "react-native-gesture-handler";

import type { DanceEntry } from "@/components/rounds/editor/use-dance-entries";
import { SPACING } from "@/lib/theme";

export type ListScroll = {
  listRef: RefObject<FlatList<DanceEntry> | null>;
  /** A view with the same bounds as the list. */
  viewportRef: RefObject<View | null>;
  recordOffset(offset: number): void;
  scrollToStart(): void;
  scrollToEnd(): void;
  /** Scrolls down until `view` fits, or until its top reaches the list's top. */
  revealView(view: View): void;
};

export const RevealViewContext = createContext<ListScroll["revealView"] | null>(
  null,
);

export function useListScroll(): ListScroll {
  const listRef = useRef<FlatList<DanceEntry>>(null);
  const viewportRef = useRef<View>(null);
  const offsetRef = useRef(0);

  function revealView(view: View): void {
    viewportRef.current?.measureInWindow(
      (_x, viewportY, _width, viewportHeight) => {
        view.measureInWindow((_viewX, viewY, _viewWidth, viewHeight) => {
          const top = viewY - viewportY;
          const distance = Math.min(
            top - SPACING.md,
            top + viewHeight + SPACING.md - viewportHeight,
          );
          if (distance > 0) {
            listRef.current?.scrollToOffset({
              offset: offsetRef.current + distance,
            });
          }
        });
      },
    );
  }

  return {
    listRef,
    viewportRef,
    recordOffset: (offset) => {
      offsetRef.current = offset;
    },
    scrollToStart: () => listRef.current?.scrollToOffset({ offset: 0 }),
    scrollToEnd: () => listRef.current?.scrollToEnd(),
    revealView,
  };
}
