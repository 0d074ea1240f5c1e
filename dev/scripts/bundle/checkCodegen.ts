import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import { createOutputDirectory, runReactNativeCli, type PhonePlatform } from './project';

/** Generates the libraries' native interfaces into output/codegen. Throws if that fails. */
export function checkCodegen(platform: PhonePlatform): void {
  const outputDirectory = createOutputDirectory('codegen', platform);
  const log = runReactNativeCli([
    'codegen',
    `--platform=${platform}`,
    `--outputPath=${outputDirectory}`,
  ]);
  assert.ok(readdirSync(outputDirectory).length > 0, `Codegen wrote no ${platform} file:\n${log}`);
}
