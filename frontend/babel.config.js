module.exports = {
  presets: ['babel-preset-expo'],
  // Jest cannot run a native import().
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
};
