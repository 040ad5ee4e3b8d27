/** A double of expo-keep-awake 57. The screen stays on while a tag is active. */
export const activeTags = new Set<string>();

export async function activateKeepAwakeAsync(tag: string) {
  activeTags.add(tag);
}

export async function deactivateKeepAwake(tag: string) {
  activeTags.delete(tag);
}
