import { resolve } from 'node:path'
import { transformAsync } from '@babel/core'
import { defineConfig, type Plugin } from 'vite'

const root = import.meta.dirname

/** Libraries ship their browser builds under the `.web` extensions; the app has none. */
const extensions = [
  '.web.tsx',
  '.web.ts',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.json',
]

/** Reanimated needs the Babel plugin that Metro applies on the phone. */
const workletsPlugin: Plugin = {
  name: 'worklets',
  enforce: 'pre',
  transform: {
    filter: {
      id: /\.[jt]sx?$/,
      code: /react-native-reanimated|['"]worklet['"]/,
    },
    async handler(source, filename) {
      const isPlainTypeScript = filename.endsWith('.ts')
      const result = await transformAsync(source, {
        filename,
        configFile: false,
        sourceMaps: true,
        parserOpts: {
          plugins: isPlainTypeScript ? ['typescript'] : ['typescript', 'jsx'],
        },
        plugins: [
          ['react-native-worklets/plugin', { omitNativeOnlyData: true }],
        ],
      })
      return { code: result?.code ?? source, map: result?.map }
    },
  },
}

export default defineConfig(({ mode }) => ({
  root,
  plugins: [workletsPlugin],
  define: {
    global: 'globalThis',
    __DEV__: String(mode === 'development'),
    'process.env.JEST_WORKER_ID': 'undefined',
  },
  resolve: {
    extensions,
    alias: [
      { find: /^react-native$/, replacement: 'react-native-web' },
      { find: /^@\//, replacement: `${resolve(root, '../src')}/` },
    ],
  },
  optimizeDeps: {
    rolldownOptions: { resolve: { extensions }, plugins: [workletsPlugin] },
  },
  build: {
    rolldownOptions: {
      input: ['index.html', 'phone.html'].map((page) => resolve(root, page)),
    },
  },
  server: { host: '127.0.0.1' },
}))
