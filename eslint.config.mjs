import js from '@eslint/js'
import prettier from 'eslint-config-prettier'
import reactHooks from 'eslint-plugin-react-hooks'
import { defineConfig } from 'eslint/config'
import globals from 'globals'
import tseslint from 'typescript-eslint'

/** A layer imports only itself and the layers after it. */
const LAYERS = [
  'navigation',
  'screens',
  'components',
  'services',
  'features',
  'i18n',
  'types',
  'utils',
]

const NATIVE_ONLY_MODULES = [
  '@dr.pogodin/react-native-fs',
  '@notifee/react-native',
  '@react-native-async-storage/async-storage',
  '@react-native-community/datetimepicker',
  'react-native-bootsplash',
  'react-native-haptic-feedback',
  'react-native-localize',
  'react-native-share',
]

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**']

function restrictImports(files, forbiddenLayers, forbiddenModules) {
  const group = [
    '**/dev/**',
    '**/test/**',
    ...forbiddenLayers.map((layer) => `@/${layer}`),
  ]
  // The date-fns index modules add 300 KB to the bundle; import by subpath.
  const paths = [...forbiddenModules, 'date-fns', 'date-fns/locale'].map(
    (name) => ({ name, allowTypeImports: true })
  )
  return {
    files,
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', { paths, patterns: [{ group }] }],
    },
  }
}

export default defineConfig(
  { ignores: ['**/build/', 'android/', 'screenshots/', 'coverage/'] },
  js.configs.recommended,
  tseslint.configs.recommended,
  reactHooks.configs.flat.recommended,
  {
    files: ['App.tsx', '{src,dev}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [tseslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true },
      ],
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  {
    files: ['**/*.{js,mjs}'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  restrictImports(['App.tsx'], ['platform'], NATIVE_ONLY_MODULES),
  restrictImports(['src/platform/**'], LAYERS.slice(0, -2), []),
  LAYERS.map((layer, index) =>
    restrictImports(
      [`src/${layer}/**`],
      ['platform', ...LAYERS.slice(0, index)],
      NATIVE_ONLY_MODULES
    )
  ),
  prettier
)
