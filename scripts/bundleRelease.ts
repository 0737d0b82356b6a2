// Builds the release bundle of each platform, checks its contents and compiles it to Hermes bytecode.
import {execFileSync} from 'node:child_process';
import {mkdirSync, readFileSync, statSync} from 'node:fs';
import path from 'node:path';
import * as z from 'zod';

const PLATFORMS = ['ios', 'android'];
const MAX_BYTECODE_BYTES = 8_000_000;
const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin'}/hermesc`;

const sourceMapSchema = z.object({sources: z.array(z.string())});

function assertNoDevModules(sourceMapPath: string): void {
  const {sources} = sourceMapSchema.parse(
    JSON.parse(readFileSync(sourceMapPath, 'utf8')),
  );
  const devSources = sources.filter(source =>
    path.resolve(source).startsWith(path.resolve('dev') + path.sep),
  );
  if (devSources.length > 0) {
    throw new Error(
      `${sourceMapPath} lists modules from dev/: ${devSources.join(', ')}`,
    );
  }
}

function bundlePlatform(platform: string): void {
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
      '--minify=false',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${bundlePath}.map`,
      `--assets-dest=${outputDirectory}`,
    ],
    {stdio: ['ignore', 'ignore', 'inherit']},
  );
  assertNoDevModules(`${bundlePath}.map`);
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
