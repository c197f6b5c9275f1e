module.exports = (api) => ({
  presets: ['babel-preset-expo'],
  // Jest's sandbox has no dynamic import.
  plugins: api.env('test') ? ['babel-plugin-dynamic-import-node'] : [],
});
