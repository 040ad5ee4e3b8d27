const EXTENSION_PATTERN = /\.([a-z][a-z0-9]{1,4})$/i;

/** Returns "mp3" for "Latin/Sway.MP3", and "" when there is no extension. */
export function getExtension(path: string): string {
  return EXTENSION_PATTERN.exec(path)?.[1]?.toLowerCase() ?? "";
}

/** Returns "Sway" for "Latin/Sway.mp3". */
export function getFileStem(path: string): string {
  return path.slice(path.lastIndexOf("/") + 1).replace(EXTENSION_PATTERN, "");
}
