import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { create } from 'qrcode';

const WIDTH = 640;
const HEIGHT = 480;
const MAX_CODE_SIZE = 300;
const FRAMES_PER_SECOND = 5;
const BLACK = 16;
const WHITE = 235;
const NEUTRAL_CHROMA = 128;

function drawLumaPlane(text: string | null): Buffer {
  const plane = Buffer.alloc(WIDTH * HEIGHT, WHITE);
  if (text === null) {
    return plane;
  }
  const { modules } = create(text);
  const moduleSize = Math.floor(MAX_CODE_SIZE / modules.size);
  const codeSize = moduleSize * modules.size;
  const left = Math.floor((WIDTH - codeSize) / 2);
  const top = Math.floor((HEIGHT - codeSize) / 2);
  for (let y = 0; y < codeSize; y++) {
    for (let x = 0; x < codeSize; x++) {
      if (modules.get(Math.floor(y / moduleSize), Math.floor(x / moduleSize))) {
        plane[(top + y) * WIDTH + left + x] = BLACK;
      }
    }
  }
  return plane;
}

/** Writes a .y4m video that shows each of `texts` as a QR code for one second; null is blank. */
export async function writeQrVideo(filePath: string, texts: (string | null)[]): Promise<void> {
  const header = `YUV4MPEG2 W${WIDTH} H${HEIGHT} F${FRAMES_PER_SECOND}:1 Ip A1:1 C420jpeg\n`;
  const chromaPlanes = Buffer.alloc((WIDTH * HEIGHT) / 2, NEUTRAL_CHROMA);
  const frames = texts.flatMap(text => {
    const frame = Buffer.concat([Buffer.from('FRAME\n'), drawLumaPlane(text), chromaPlanes]);
    return Array<Buffer>(FRAMES_PER_SECOND).fill(frame);
  });
  await mkdir(path.dirname(filePath), { recursive: true });
  await writeFile(filePath, Buffer.concat([Buffer.from(header), ...frames]));
}
