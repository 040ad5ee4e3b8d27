export default {
  name: "Final Six",
  slug: "final-six-preview",
  scheme: "finalsix",
  platforms: ["web"],
  userInterfaceStyle: "automatic",
  web: { bundler: "metro", output: "single" },
};
