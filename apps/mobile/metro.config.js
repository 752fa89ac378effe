const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);

config.resolver.assetExts.push("wasm");

// SQLite's browser build names its own workers without the "./" that Metro needs.
config.resolver.resolveRequest = (context, name, platform) =>
  context.resolveRequest(
    context,
    /^sqlite3-[\w-]+\.m?js$/.test(name) ? `./${name}` : name,
    platform,
  );

module.exports = config;
