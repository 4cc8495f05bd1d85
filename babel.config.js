module.exports = (api) => {
  api.cache(true);
  return {
    presets: ['babel-preset-expo'],
    env: {
      // Turns imports from Paper's index into imports of single components.
      production: { plugins: ['react-native-paper/babel'] },
    },
  };
};
