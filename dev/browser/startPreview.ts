import { mkdtemp, rm } from 'node:fs/promises';
import type { AddressInfo } from 'node:net';
import os from 'node:os';
import path from 'node:path';

const CONFIG_FILE = path.join(__dirname, '../preview/vite.config.mts');
const ANY_FREE_PORT = 0;

export interface RunningPreview {
  /** Origin without a final slash, such as `http://127.0.0.1:41234`. */
  url: string;
  close(): Promise<void>;
}

/** Serves the preview on a free loopback port. `production` first builds it into output/preview. */
export async function startPreview(
  mode: 'development' | 'production' = 'development',
): Promise<RunningPreview> {
  const vite = await import('vite');
  const config = { configFile: CONFIG_FILE, logLevel: 'warn' } as const;

  if (mode === 'production') {
    await vite.build(config);
    const server = await vite.preview({ ...config, preview: { port: ANY_FREE_PORT } });
    return { url: getOrigin(server.httpServer.address()), close: () => server.close() };
  }

  // Two servers that share a dependency cache replace each other's files.
  const cacheDir = await mkdtemp(path.join(os.tmpdir(), 'eftase-vite-'));
  const server = await vite.createServer({
    ...config,
    cacheDir,
    // An edit must not reload the page under a running script. Vite drops an inline `watch: null`.
    server: { port: ANY_FREE_PORT, watch: { ignored: () => true } },
  });
  await server.listen();
  return {
    url: getOrigin(server.httpServer?.address()),
    async close() {
      await server.close();
      await rm(cacheDir, { recursive: true, force: true });
    },
  };
}

function getOrigin(serverAddress: AddressInfo | string | null | undefined): string {
  const { address, port } = serverAddress as AddressInfo;
  return `http://${address}:${port}`;
}
