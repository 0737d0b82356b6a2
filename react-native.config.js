module.exports = {
  dependencies: {
    // On Android it needs a Google key and Play Services, even for local tiles.
    'react-native-maps': {platforms: {android: null}},
  },
};
