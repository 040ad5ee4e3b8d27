import { atom } from "jotai";
import { createContext } from "react";

/** The ids of the open sheets, bottom first. Only the last is accessible. */
export const openSheetIdsAtom = atom<readonly string[]>([]);

export const IsInSheetContext = createContext(false);
