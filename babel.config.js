module.exports = (api) => {
  api.cache(true);
  return {
    presets: ['babel-preset-expo'],
    // Imports only the parts of Paper that are used.
    plugins: ['react-native-paper/babel'],
  };
};
