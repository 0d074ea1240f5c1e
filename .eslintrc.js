const NATIVE_PACKAGES = [
  '@react-native-async-storage/async-storage',
  '@react-native-clipboard/clipboard',
  'react-native-haptic-feedback',
  'react-native-keychain',
  'react-native-vision-camera',
];
const DEV_CODE = ['**/dev/**', '**/test/**'];
const SCREEN_LAYER = ['**/screens/**'];
const UI_LAYERS = [...SCREEN_LAYER, '**/components/**', '**/hooks/**', '**/context/**'];

function restrictImports(files, patterns) {
  return { files, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['android/', 'ios/', 'output/', 'coverage/'],
  rules: {
    // `void promise` marks a promise that is deliberately not awaited.
    'no-void': ['error', { allowAsStatement: true }],
  },
  overrides: [
    {
      files: ['App.tsx', 'src/**'],
      rules: {
        'no-console': 'error',
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/explicit-function-return-type': [
          'error',
          { allowExpressions: true, allowedNames: ['createStyles'] },
        ],
        'no-restricted-globals': [
          'error',
          { name: 'URL', message: "React Native's URL misreads hosts and query values." },
          { name: 'URLSearchParams', message: "React Native's URLSearchParams drops padding." },
        ],
      },
    },
    restrictImports(['App.tsx', 'src/**'], [...DEV_CODE, ...NATIVE_PACKAGES]),
    restrictImports(
      ['src/hooks/**', 'src/components/**', 'src/context/**'],
      [...DEV_CODE, ...NATIVE_PACKAGES, ...SCREEN_LAYER],
    ),
    restrictImports(['src/services/**'], [...DEV_CODE, ...NATIVE_PACKAGES, ...UI_LAYERS]),
    restrictImports(['src/services/native/**'], [...DEV_CODE, ...UI_LAYERS]),
    restrictImports(
      ['src/domain/**'],
      [...DEV_CODE, ...NATIVE_PACKAGES, ...UI_LAYERS, '**/services/**', 'react', 'react-native'],
    ),
    {
      files: ['dev/**', 'test/**'],
      env: { node: true, browser: true, es2022: true },
    },
    {
      files: ['test/**'],
      env: { jest: true },
    },
    {
      files: ['*.mts'],
      parser: '@typescript-eslint/parser',
    },
  ],
};
