const resolveModule = require('react-native-reanimated/jest/resolver');

// Jest asks again for every test file, and each answer reads several package.json files.
const pathsByRequest = new Map();

module.exports = (request, options) => {
  const key = `${options.basedir}\0${request}\0${options.conditions}`;
  if (!pathsByRequest.has(key)) {
    pathsByRequest.set(key, resolveModule(request, options));
  }
  return pathsByRequest.get(key);
};
