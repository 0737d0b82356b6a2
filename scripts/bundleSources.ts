import path from 'node:path';

const EXCLUDED_DIRECTORIES = {
  ios: ['dev'],
  // react-native.config.js does not link the map library on Android.
  android: ['dev', 'node_modules/react-native-maps'],
};

export type BundlePlatform = keyof typeof EXCLUDED_DIRECTORIES;

/** Throws if `sources`, the paths in a source map, include a module that `platform` must not ship. */
export function assertReleaseSources(
  platform: BundlePlatform,
  sources: string[],
): void {
  const excludedSources = sources.filter(source =>
    EXCLUDED_DIRECTORIES[platform].some(directory =>
      path.resolve(source).startsWith(path.resolve(directory) + path.sep),
    ),
  );
  if (excludedSources.length > 0) {
    throw new Error(
      `The ${platform} bundle must not contain ${excludedSources.join(', ')}`,
    );
  }
}
