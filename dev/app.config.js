const path = require("node:path");
const { getConfig } = require("expo/config");

const rootDirectory = path.join(__dirname, "..");
const { name, slug, version, userInterfaceStyle } = getConfig(rootDirectory, {
  skipPlugins: true,
}).exp;

module.exports = {
  name,
  slug,
  version,
  userInterfaceStyle,
  platforms: ["ios", "android", "web"],
  web: {
    bundler: "metro",
    favicon: path.join(rootDirectory, "assets/favicon.png"),
  },
};
