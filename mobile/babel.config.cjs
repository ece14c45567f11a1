module.exports = (api) => {
  const forBrowser = api.caller((caller) => caller?.platform === 'web');
  if (!forBrowser) return { presets: ['babel-preset-expo'] };

  // A browser has no use for the copy of each worklet's source that a phone's UI thread runs.
  const worklets = { omitNativeOnlyData: true };
  return {
    presets: [['babel-preset-expo', { worklets: false, reanimated: false }]],
    plugins: [['react-native-worklets/plugin', worklets]],
  };
};
