import { existsSync } from 'node:fs';
import path from 'node:path';
import { chromium, type Browser } from 'playwright-core';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser'];
const OFFLINE_FLAGS = [
  '--disable-gpu',
  '--disable-quic',
  '--no-first-run',
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-sync',
];

export interface ChromiumOptions {
  /** A .y4m file that Chromium plays in a loop as its camera. See `writeQrVideo`. */
  cameraVideoPath?: string;
}

function findChromium(): string {
  const candidates = (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap(directory => EXECUTABLE_NAMES.map(name => path.join(directory, name)));
  const executablePath = process.env.CHROMIUM_PATH || candidates.find(existsSync);
  if (!executablePath) {
    throw new Error('No chromium executable on PATH. Install Chromium or set CHROMIUM_PATH.');
  }
  return executablePath;
}

export function launchChromium(options: ChromiumOptions = {}): Promise<Browser> {
  const { cameraVideoPath } = options;
  const cameraFlags = cameraVideoPath
    ? [
        '--use-fake-ui-for-media-stream',
        '--use-fake-device-for-media-stream',
        `--use-file-for-fake-video-capture=${path.resolve(cameraVideoPath)}`,
      ]
    : [];
  return chromium.launch({
    executablePath: findChromium(),
    args: [...OFFLINE_FLAGS, ...cameraFlags],
  });
}
