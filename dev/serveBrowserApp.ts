import { mkdtempSync, rmSync } from 'node:fs';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { PreviewServer, ViteDevServer } from 'vite';
import { type BrowserAppOptions, buildViteConfig } from './viteConfig';

const HOST = '127.0.0.1';

export interface BrowserApp {
  appUrl: string;
  close: () => Promise<void>;
}

function describeServer(server: ViteDevServer | PreviewServer): BrowserApp {
  const { port } = server.httpServer?.address() as AddressInfo;
  return { appUrl: `http://${HOST}:${port}`, close: () => server.close() };
}

/** Serves the app to a browser: with hot reloading in development, else as an optimized build. */
export async function serveBrowserApp(
  options: BrowserAppOptions & { port: number },
): Promise<BrowserApp> {
  const vite = await import('vite');
  const config = buildViteConfig(options);
  const address = { host: HOST, port: options.port, strictPort: true };

  if (options.isDevelopment) {
    const server = await vite.createServer({ ...config, server: address });
    await server.listen();
    return describeServer(server);
  }

  const outDir = mkdtempSync(join(tmpdir(), 'jalon-app-'));
  process.on('exit', () => rmSync(outDir, { recursive: true, force: true }));
  const buildConfig = vite.mergeConfig(config, {
    build: { outDir, emptyOutDir: true },
    preview: address,
  });
  await vite.build(buildConfig);
  const server = await vite.preview(buildConfig);
  return describeServer(server);
}
