import type { AddressInfo } from 'node:net';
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

  // Without a watcher, editing a file does not reload the page under a running script.
  const server = await vite.createServer({
    ...config,
    server: { port: ANY_FREE_PORT, watch: null },
  });
  await server.listen();
  return { url: getOrigin(server.httpServer?.address()), close: () => server.close() };
}

function getOrigin(serverAddress: AddressInfo | string | null | undefined): string {
  const { address, port } = serverAddress as AddressInfo;
  return `http://${address}:${port}`;
}
