import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { type BrowserAppOptions, buildViteConfig } from './viteConfig';

const HOST = '127.0.0.1';

export interface BrowserApp {
  appUrl: string;
  close: () => Promise<void>;
}

/** Serves the app to a browser: with hot reloading in development, else as an optimized build. */
export async function serveBrowserApp(
  options: BrowserAppOptions & { port: number },
): Promise<BrowserApp> {
  const vite = await import('vite');
  const config = buildViteConfig(options);
  const address = { host: HOST, port: options.port, strictPort: true };
  const appUrl = `http://${HOST}:${options.port}`;

  if (options.isDevelopment) {
    const server = await vite.createServer({ ...config, server: address });
    await server.listen();
    return { appUrl, close: () => server.close() };
  }

  const outDir = mkdtempSync(join(tmpdir(), 'jalon-app-'));
  process.on('exit', () => rmSync(outDir, { recursive: true, force: true }));
  const buildConfig = vite.mergeConfig(config, {
    build: { outDir, emptyOutDir: true },
    preview: address,
  });
  await vite.build(buildConfig);
  const server = await vite.preview(buildConfig);
  return { appUrl, close: () => server.close() };
}
