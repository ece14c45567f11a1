module.exports = (api) => {
  // Only a phone runs worklets.
  const onPhone = api.caller((caller) => caller?.platform !== 'web');
  return {
    presets: [['babel-preset-expo', onPhone ? {} : { worklets: false, reanimated: false }]],
  };
};
