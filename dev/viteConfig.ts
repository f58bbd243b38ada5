import { join } from 'node:path';
import { transformAsync } from '@babel/core';
import type { InlineConfig, Plugin } from 'vite';

const EXTENSIONS = [
  '.web.tsx',
  '.web.ts',
  '.web.mjs',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.json',
];

export interface BrowserAppOptions {
  serverUrl: string;
  publicUrl: string;
  isDevelopment: boolean;
}

/** Reanimated finds what an animated style depends on through this Babel plugin. */
const workletsPlugin: Plugin = {
  name: 'worklets',
  transform: {
    filter: { id: { include: /\.tsx$/, exclude: /node_modules/ }, code: 'react-native-reanimated' },
    async handler(code, filename) {
      const result = await transformAsync(code, {
        filename,
        configFile: false,
        plugins: ['react-native-worklets/plugin'],
        sourceMaps: true,
      });
      return { code: result?.code ?? code, map: result?.map };
    },
  },
};

export function buildViteConfig({
  serverUrl,
  publicUrl,
  isDevelopment,
}: BrowserAppOptions): InlineConfig {
  const globals = { __DEV__: String(isDevelopment), global: 'globalThis' };
  // Several React Native libraries publish JSX in .js files.
  const moduleTypes = { '.js': 'jsx' } as const;
  return {
    configFile: false,
    root: join(__dirname, 'browser'),
    clearScreen: false,
    logLevel: 'warn',
    plugins: [workletsPlugin],
    define: {
      ...globals,
      'import.meta.env.SERVER_URL': JSON.stringify(serverUrl),
      'import.meta.env.PUBLIC_URL': JSON.stringify(publicUrl),
    },
    resolve: { alias: { 'react-native': 'react-native-web' }, extensions: EXTENSIONS },
    optimizeDeps: {
      rolldownOptions: {
        moduleTypes,
        resolve: { extensions: EXTENSIONS },
        transform: { define: globals },
      },
    },
    // Libraries' "use client" directives have no meaning without server components.
    build: {
      rolldownOptions: { moduleTypes, checks: { moduleLevelDirective: false } },
      chunkSizeWarningLimit: Infinity,
    },
  };
}
