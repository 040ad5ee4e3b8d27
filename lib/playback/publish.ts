import type { PrimitiveAtom } from "jotai/vanilla";

import type { AppStore } from "@/lib/app-context";

export function haveEqualFields<Value extends object>(
  first: Value | null,
  second: Value | null,
): boolean {
  if (first === null || second === null) {
    return first === second;
  }
  const keys = Object.keys(first) as (keyof Value)[];
  return keys.every((key) => first[key] === second[key]);
}

/** Sets the atom only when a field differs, so that a tick renders nothing else. */
export function publishIfChanged<Value extends object | null>(
  store: AppStore,
  targetAtom: PrimitiveAtom<Value>,
  value: Value,
): void {
  if (!haveEqualFields<object>(store.get(targetAtom), value)) {
    store.set(targetAtom, value);
  }
}
