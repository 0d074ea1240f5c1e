import path from 'node:path';
import { defineConfig } from 'vite';

const root = import.meta.dirname;
const pages = [path.join(root, 'index.html'), path.join(root, 'phone.html')];
const extensions = [
  ...['.web.tsx', '.web.ts', '.web.js'],
  ...['.tsx', '.ts', '.mjs', '.js', '.json'],
];

export default defineConfig(({ mode }) => ({
  root,
  define: { __DEV__: JSON.stringify(mode !== 'production'), global: 'globalThis' },
  oxc: { jsx: { runtime: 'automatic' } },
  resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
  optimizeDeps: { entries: pages, rolldownOptions: { resolve: { extensions } } },
  server: { host: '127.0.0.1' },
  preview: { host: '127.0.0.1' },
  build: {
    outDir: path.join(root, '../../output/preview'),
    emptyOutDir: true,
    // The phone page is one bundle, as the app is on a phone.
    chunkSizeWarningLimit: 4000,
    // The libraries' 'use client' directives have no meaning without server rendering.
    rolldownOptions: { input: pages, checks: { moduleLevelDirective: false } },
  },
}));
