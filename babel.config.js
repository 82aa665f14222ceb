module.exports = {
  presets: ['babel-preset-expo'],
  // Metro removes no unused exports, so these plugins import each used export by its own path.
  env: { production: { plugins: ['react-native-paper/babel', './plugins/babelLodashImports.js'] } },
};
