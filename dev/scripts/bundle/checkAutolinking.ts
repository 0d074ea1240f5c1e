import assert from 'node:assert/strict';
import { runReactNativeCli, type PhonePlatform } from './project';

const NATIVE_LIBRARIES = [
  '@react-native-async-storage/async-storage',
  '@react-native-clipboard/clipboard',
  '@react-native-vector-icons/material-design-icons',
  'react-native-gesture-handler',
  'react-native-haptic-feedback',
  'react-native-keychain',
  'react-native-safe-area-context',
  'react-native-screens',
  'react-native-vision-camera',
];

interface AutolinkingConfig {
  project: Partial<Record<PhonePlatform, object | null>>;
  dependencies: Record<string, { platforms: Partial<Record<PhonePlatform, object | null>> }>;
}

/** Throws unless Gradle or CocoaPods would find the project and link exactly NATIVE_LIBRARIES. */
export function checkAutolinking(platform: PhonePlatform): void {
  const config = JSON.parse(runReactNativeCli(['config'])) as AutolinkingConfig;
  assert.ok(config.project[platform], `Autolinking found no ${platform} project.`);

  const linkedLibraries = Object.entries(config.dependencies)
    .filter(([, dependency]) => dependency.platforms[platform])
    .map(([name]) => name);
  assert.deepEqual(linkedLibraries.sort(), NATIVE_LIBRARIES);
}
