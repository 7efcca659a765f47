import { transformAsync } from '@babel/core';
import type { Connect, InlineConfig, Plugin } from 'vite';

import { createSimulatedRink, type RinkMode } from '../rink/simulatedRink';

/** The `.web` entries select the renderer files of libraries; the app has none. */
const EXTENSIONS = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];

function createRinkPlugin(rinkMode: RinkMode): Plugin {
  const rink = createSimulatedRink(rinkMode);
  function addRinkRoutes({ middlewares }: { middlewares: Connect.Server }): void {
    middlewares.use((request, response, next) =>
      request.url?.startsWith('/rink/') ? rink.handleRequest(request, response) : next(),
    );
  }
  return { name: 'rink', configureServer: addRinkRoutes, configurePreviewServer: addRinkRoutes };
}

function createWorkletsPlugin(): Plugin {
  return {
    name: 'worklets',
    async transform(code, filename) {
      if (filename.includes('node_modules') || !code.includes('react-native-reanimated')) {
        return null;
      }
      const plugins = ['react-native-worklets/plugin'];
      const result = await transformAsync(code, { filename, plugins, configFile: false });
      return result?.code;
    },
  };
}

export async function createViteConfig(
  mode: 'development' | 'production',
  rinkMode: RinkMode,
): Promise<InlineConfig> {
  const { default: react } = await import('@vitejs/plugin-react');
  return {
    configFile: false,
    mode,
    root: __dirname,
    plugins: [react(), createWorkletsPlugin(), createRinkPlugin(rinkMode)],
    define: { __DEV__: mode !== 'production', global: 'globalThis' },
    resolve: { alias: { 'react-native': 'react-native-web' }, extensions: EXTENSIONS },
    optimizeDeps: { rolldownOptions: { resolve: { extensions: EXTENSIONS } } },
  };
}
