const path = require("node:path");

const { getDefaultConfig } = require("expo/metro-config");

const repositoryRoot = path.resolve(__dirname, "..");
const config = getDefaultConfig(__dirname);

// dev/ is the Expo project root, so Metro would not see the directories beside it.
config.watchFolders = ["src", "assets", "node_modules"].map((directory) =>
  path.join(repositoryRoot, directory),
);

module.exports = config;
