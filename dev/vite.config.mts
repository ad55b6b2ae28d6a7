import { transformAsync } from '@babel/core';
import { fileURLToPath } from 'node:url';
import tailwindcss from 'tailwindcss';
import { defineConfig, type Plugin } from 'vite';

// `.web.js` comes first so that libraries resolve to their own browser builds.
const EXTENSIONS = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];
const JSX_OPTIONS = { runtime: 'automatic', importSource: 'nativewind' } as const;

// React Native libraries publish JSX in .js files, and the dropdown imports types as values.
const LIBRARY_OPTIONS = { moduleTypes: { '.js': 'jsx' }, shimMissingExports: true } as const;

/** Runs the worklets Babel plugin over the app's sources that animate, as Metro does. */
function compileWorklets(): Plugin {
  return {
    name: 'compile-worklets',
    async transform(code, id) {
      const usesWorklets = /react-native-(reanimated|gesture-handler)|["']worklet["']/.test(code);
      if (id.includes('node_modules') || !usesWorklets) return undefined;
      const result = await transformAsync(code, {
        filename: id,
        configFile: false,
        sourceMaps: true,
        plugins: ['react-native-worklets/plugin'],
      });
      return { code: result?.code ?? code, map: result?.map };
    },
  };
}

export default defineConfig(({ mode }) => {
  const define = {
    global: 'globalThis',
    __DEV__: JSON.stringify(mode !== 'production'),
    'process.env.NODE_ENV': JSON.stringify(mode),
  };
  return {
    root: fileURLToPath(new URL('.', import.meta.url)),
    define,
    plugins: [compileWorklets()],
    oxc: { jsx: JSX_OPTIONS },
    css: { postcss: { plugins: [tailwindcss()] } },
    resolve: {
      extensions: EXTENSIONS,
      alias: [
        { find: /^react-native$/, replacement: 'react-native-web' },
        {
          find: 'react-native/Libraries/Image/AssetRegistry',
          replacement: 'react-native-web/dist/modules/AssetRegistry',
        },
      ],
    },
    optimizeDeps: {
      include: ['nativewind/jsx-runtime', 'nativewind/jsx-dev-runtime'],
      rolldownOptions: {
        ...LIBRARY_OPTIONS,
        resolve: { extensions: EXTENSIONS },
        transform: { define, jsx: JSX_OPTIONS },
      },
    },
    build: { rolldownOptions: LIBRARY_OPTIONS, chunkSizeWarningLimit: 4000 },
    server: { host: '127.0.0.1' },
  };
});
