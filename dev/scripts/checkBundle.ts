import assert from 'node:assert/strict';
import { buildReleaseBundle } from './bundle/buildReleaseBundle';
import { checkAutolinking } from './bundle/checkAutolinking';
import { checkCodegen } from './bundle/checkCodegen';
import { PHONE_PLATFORMS, type PhonePlatform } from './bundle/project';

const DEV_ENTRY_FILES = ['dev/phone/samplePlatformEntry.tsx', 'dev/phone/testEnvironmentEntry.tsx'];

function checkProductionBundle(platform: PhonePlatform): void {
  const { bytecodeSize, sourcePaths } = buildReleaseBundle(platform);

  // Proves that sourcePaths has the form that the filter below expects.
  assert.ok(sourcePaths.includes('App.tsx'), `The ${platform} source map does not list App.tsx.`);
  const devPaths = sourcePaths.filter(sourcePath => /^(dev|test)\//.test(sourcePath));
  assert.ok(devPaths.length === 0, `The ${platform} bundle contains ${devPaths.join(', ')}.`);

  console.log(
    `${platform}: ${bytecodeSize.toLocaleString('en')} bytes of Hermes bytecode, ` +
      `${sourcePaths.length} modules, none from dev/ or test/`,
  );
}

for (const platform of PHONE_PLATFORMS) {
  checkAutolinking(platform);
  checkCodegen(platform);
  console.log(`${platform}: autolinking and codegen succeed`);
  checkProductionBundle(platform);
}

// The development entries have no platform-specific code, so one platform covers them.
for (const entryFile of DEV_ENTRY_FILES) {
  buildReleaseBundle('android', entryFile);
  console.log(`android: ${entryFile} compiles`);
}
