import { atom } from "jotai/vanilla";

import type { AppStore } from "@/lib/app-context";

/** A round, the Endless Player or a preview. */
export type AudioOwner = {
  /** Ends the playback and calls `releaseAudioOutput`. */
  stop(): void;
};

const audioOwnerAtom = atom<AudioOwner | null>(null);

/** True while the owner is not paused, which includes a round's silent breaks. */
export const isAudioPlayingAtom = atom(false);

/** Stops the previous owner, so that only one of them sounds at a time. */
export function claimAudioOutput(store: AppStore, owner: AudioOwner): void {
  store.get(audioOwnerAtom)?.stop();
  store.set(audioOwnerAtom, owner);
}

export function releaseAudioOutput(store: AppStore, owner: AudioOwner): void {
  if (store.get(audioOwnerAtom) === owner) {
    store.set(audioOwnerAtom, null);
    store.set(isAudioPlayingAtom, false);
  }
}
