const expoConfig = require('eslint-config-expo/flat')
const { defineConfig, globalIgnores } = require('eslint/config')

const FEATURES = [
  'analytics',
  'examPlan',
  'export',
  'home',
  'mockTests',
  'notes',
  'planner',
  'premium',
  'profile',
  'progress',
  'reminders',
  'revisions',
  'study',
  'syllabus',
]

// A directory may import only from its own layer and the layers after it.
const LAYERS = [
  ['native'],
  ['navigation'],
  ['screens'],
  ['state'],
  ['auth', 'sync'],
  ['storage'],
  FEATURES,
  ['ui'],
  ['api', 'services'],
  ['theme', 'text', 'time'],
]

const TEST_FILES = ['**/*.test.{ts,tsx}', 'tests/**', 'playwright.config.ts']

function toPaths(directories) {
  return directories.map((directory) => `src/${directory}`)
}

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'server', '**/*.generated.ts']),
  expoConfig,
  {
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'import/order': [
        'error',
        {
          groups: [
            ['builtin', 'external'],
            ['parent', 'sibling', 'index'],
          ],
          'newlines-between': 'always',
        },
      ],
    },
  },
  {
    files: ['**/*.config.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['tests/support/jestSetup.js'],
    languageOptions: {
      globals: { jest: 'readonly', beforeEach: 'readonly', afterEach: 'readonly' },
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/consistent-type-assertions': ['error', { assertionStyle: 'never' }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['index.ts', 'App.tsx', 'src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-nodejs-modules': 'error',
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            {
              target: ['index.ts', 'App.tsx', 'src'],
              from: ['dev', 'tests', 'benchmarks', 'scripts'],
            },
            { target: toPaths([...FEATURES, 'ui']), from: 'src/api', except: ['./types.ts'] },
            ...LAYERS.slice(1).map((layer, index) => ({
              target: toPaths(layer),
              from: toPaths(LAYERS.slice(0, index + 1).flat()),
            })),
          ],
        },
      ],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: 'Hermes does not implement it. Use sortBy.' },
      ],
    },
  },
  {
    files: FEATURES.map((feature) => `src/${feature}/*.ts`),
    ignores: [...TEST_FILES, '**/use*.ts'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            { regex: '^(react|expo|@expo|@react)', message: 'Feature rules are pure functions.' },
          ],
        },
      ],
    },
  },
])
