import { buildTracks } from "@/test/support/playback";
import { buildSessionPlan } from "@/test/support/session-plan";

it("keeps every present track and at most 25 missing ones", () => {
  const waltz = [
    ...buildTracks("missing", 100, { isMissing: true }),
    ...buildTracks("present", 40),
  ];

  const plan = buildSessionPlan({ tracksByPoolId: { waltz } });

  expect(plan.tracksByPoolId.waltz).toHaveLength(25 + 40);
});
