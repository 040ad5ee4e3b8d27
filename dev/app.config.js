const {
  name,
  slug,
  scheme,
  version,
  userInterfaceStyle,
} = require("../app.config");

module.exports = {
  name,
  slug,
  scheme,
  version,
  userInterfaceStyle,
  platforms: ["web"],
  web: {
    bundler: "metro",
    output: "single",
    favicon: "../assets/images/favicon.png",
  },
};
