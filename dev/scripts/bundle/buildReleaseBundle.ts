import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import {
  createOutputDirectory,
  PROJECT_ROOT,
  runCommand,
  runReactNativeCli,
  type PhonePlatform,
} from './project';

export interface ReleaseBundle {
  /** Size of the Hermes bytecode in bytes. */
  bytecodeSize: number;
  /** Every bundled module, relative to the project root, with `/` separators. */
  sourcePaths: string[];
}

const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

/** Bundles and compiles `entryFile` into output/bundle with the options of a native release build. */
export function buildReleaseBundle(platform: PhonePlatform, entryFile = 'index.js'): ReleaseBundle {
  const outputDirectory = createOutputDirectory('bundle', path.parse(entryFile).name, platform);
  const bundlePath = path.join(outputDirectory, 'main.jsbundle');
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = path.join(outputDirectory, 'main.hbc');

  runReactNativeCli([
    'bundle',
    `--platform=${platform}`,
    `--entry-file=${entryFile}`,
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${outputDirectory}`,
  ]);
  runCommand(getHermescPath(), [
    '-w',
    '-O',
    '-emit-binary',
    '-output-source-map',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);

  return { bytecodeSize: statSync(bytecodePath).size, sourcePaths: readSourcePaths(sourceMapPath) };
}

function getHermescPath(): string {
  const relativePath = HERMESC_PATHS[process.platform];
  if (relativePath === undefined) {
    throw new Error(`hermes-compiler has no executable for platform ${process.platform}.`);
  }
  return path.join(PROJECT_ROOT, 'node_modules/hermes-compiler/hermesc', relativePath);
}

function readSourcePaths(sourceMapPath: string): string[] {
  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8')) as { sources: string[] };
  return sources.map(source =>
    path.relative(PROJECT_ROOT, path.resolve(PROJECT_ROOT, source)).replaceAll(path.sep, '/'),
  );
}
