// Builds the release bundle of each platform, checks its contents and compiles it to Hermes bytecode.
import {execFileSync} from 'node:child_process';
import {mkdirSync, readFileSync, statSync} from 'node:fs';
import * as z from 'zod';
import {assertReleaseSources, type BundlePlatform} from './bundleSources';

const PLATFORMS: BundlePlatform[] = ['ios', 'android'];
const MAX_BYTECODE_BYTES = 8_000_000;
const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin'}/hermesc`;

const sourceMapSchema = z.object({sources: z.array(z.string())});

function readSources(sourceMapPath: string): string[] {
  const sourceMap = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  return sourceMapSchema.parse(sourceMap).sources;
}

function bundlePlatform(platform: BundlePlatform): void {
  const outputDirectory = `build/${platform}`;
  const bundlePath = `${outputDirectory}/index.bundle`;
  const bytecodePath = `${outputDirectory}/index.hbc`;
  mkdirSync(outputDirectory, {recursive: true});
  execFileSync(
    'react-native',
    [
      'bundle',
      `--platform=${platform}`,
      '--entry-file=index.js',
      '--dev=false',
      // As in android/app/build.gradle and ios/.xcode.env.
      '--minify=true',
      // Metro's cache key covers neither .env nor babel.config.js.
      '--reset-cache',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${bundlePath}.map`,
      `--assets-dest=${outputDirectory}`,
    ],
    {stdio: ['ignore', 'ignore', 'inherit']},
  );
  assertReleaseSources(platform, readSources(`${bundlePath}.map`));
  // The flags of React Native's own release builds.
  execFileSync(
    HERMESC_PATH,
    [
      '-emit-binary',
      '-O',
      '-w',
      '-output-source-map',
      '-out',
      bytecodePath,
      bundlePath,
    ],
    {stdio: 'inherit'},
  );

  const byteCount = statSync(bytecodePath).size;
  console.log(`${bytecodePath}: ${(byteCount / 1e6).toFixed(2)} MB`);
  if (byteCount > MAX_BYTECODE_BYTES) {
    throw new Error(
      `${bytecodePath} must be at most ${MAX_BYTECODE_BYTES} bytes, got ${byteCount}`,
    );
  }
}

PLATFORMS.forEach(bundlePlatform);
