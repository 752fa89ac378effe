module.exports = {
  presets: ["babel-preset-expo"],
  // file-type has regular expressions with the `v` flag, which Hermes cannot compile.
  plugins: ["@babel/plugin-transform-unicode-sets-regex"],
};
