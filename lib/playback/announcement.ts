import { DEFAULT_DANCES } from "@/lib/dances/catalog";
import type { ScheduledDance } from "@/lib/rounds/schedule";
import type { RoundTemplate } from "@/lib/rounds/template";

/** Words, because some voices read "2." as an ordinal. */
const NUMBER_WORDS = "one two three four five six seven eight nine ten".split(
  " ",
);

/** Formats as "Rumba.", "Heat two. Rumba." or "Round two. Heat one. Samba.". */
export function formatAnnouncement(
  { roundCount, heatCount }: RoundTemplate,
  { roundIndex, danceIndex, heatIndex, danceId }: ScheduledDance,
): string {
  const sentences: string[] = [];
  if (roundCount > 1 && danceIndex === 0 && heatIndex === 0) {
    sentences.push(`Round ${NUMBER_WORDS[roundIndex]}.`);
  }
  if (heatCount > 1) {
    sentences.push(`Heat ${NUMBER_WORDS[heatIndex]}.`);
  }
  return [...sentences, `${DEFAULT_DANCES[danceId].name}.`].join(" ");
}
