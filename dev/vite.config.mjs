import path from 'node:path';
import { transformAsync } from '@babel/core';
import { defineConfig } from 'vite';

const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '..');
const CACHE_DIRECTORY = path.join(ROOT_DIRECTORY, '.cache');
const API_URL = process.env.PLAINLAB_API_URL ?? 'http://127.0.0.1:8000';

// Libraries ship their own browser builds as .web.js files; the app has none.
const RESOLVE_EXTENSIONS = [
  '.web.mjs',
  '.web.js',
  '.mjs',
  '.js',
  '.jsx',
  '.json',
];
const MODULE_TYPES = { '.js': 'jsx' };

/** Reanimated's hooks throw unless Babel has turned their callbacks into worklets. */
const workletsPlugin = {
  name: 'worklets',
  enforce: 'pre',
  transform: {
    filter: {
      id: { include: /\.(js|jsx|mjs)$/, exclude: /\.cache\/vite|react-dom/ },
      code: /['"]worklet['"]|useAnimated|useDerivedValue|Gesture\b/,
    },
    async handler(code, id) {
      const result = await transformAsync(code, {
        filename: id,
        babelrc: false,
        configFile: false,
        sourceMaps: true,
        parserOpts: { plugins: ['jsx'] },
        plugins: ['react-native-worklets/plugin'],
      });
      return { code: result.code, map: result.map };
    },
  },
};

export default defineConfig(({ command }) => {
  const define = {
    __DEV__: String(command === 'serve'),
    global: 'globalThis',
  };
  return {
    root: path.join(import.meta.dirname, 'preview'),
    cacheDir: path.join(CACHE_DIRECTORY, 'vite'),
    clearScreen: false,
    define,
    plugins: [workletsPlugin],
    resolve: {
      alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
      extensions: RESOLVE_EXTENSIONS,
    },
    optimizeDeps: {
      rolldownOptions: {
        moduleTypes: MODULE_TYPES,
        plugins: [workletsPlugin],
        resolve: { extensions: RESOLVE_EXTENSIONS },
        transform: { define },
      },
    },
    build: {
      outDir: path.join(CACHE_DIRECTORY, 'preview'),
      emptyOutDir: true,
      minify: false,
      reportCompressedSize: false,
      chunkSizeWarningLimit: Infinity,
      rolldownOptions: { moduleTypes: MODULE_TYPES },
    },
    server: {
      // Sharing an origin with the preview keeps CORS out of the server.
      proxy: {
        '/api': {
          target: API_URL,
          ws: true,
          rewrite: url => url.replace(/^\/api/, ''),
        },
      },
    },
  };
});
