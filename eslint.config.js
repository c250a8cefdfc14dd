const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

// A layer may import from its own row and from the rows below it.
const layers = [
  ['app'],
  ['components'],
  ['hooks'],
  ['contexts'],
  ['services', 'api'],
  ['theme', 'utils'],
];

const toSourcePath = (directory) => `./mobile/src/${directory}`;

const layerZones = layers.slice(1).map((layer, index) => ({
  target: layer.map(toSourcePath),
  from: layers
    .slice(0, index + 1)
    .flat()
    .map(toSourcePath),
  except: ['./schema.d.ts'],
  message: 'Imports run routes → components → hooks → contexts → services, api → theme, utils.',
}));

const productionZone = {
  target: ['./mobile/src', './mobile/index.tsx'],
  from: ['./dev', './e2e', './mobile/tests'],
  message: 'The production app takes its stand-ins from an entry point.',
};

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'e2e/output', 'mobile/src/api/schema.d.ts']),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: { project: './tsconfig.json' } } },
    rules: {
      'import/no-restricted-paths': ['error', { zones: [...layerZones, productionZone] }],
      // tsc checks these, and they parse every imported package.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      // An apostrophe in JSX text is plain text in React Native.
      'react/no-unescaped-entities': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/ban-ts-comment': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['mobile/src/**', 'mobile/index.tsx'],
    rules: {
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        '__DEV__',
        'document',
        'localStorage',
        'navigator',
        'window',
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: "BinaryExpression > Literal[value='web']",
          message: 'What the browser preview needs belongs in dev/.',
        },
        {
          selector: "MemberExpression[property.name='formatToParts']",
          message: 'NumberFormat.formatToParts aborts on Hermes for iOS.',
        },
      ],
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    // Playwright's fixtures destructure their first parameter and call a function named `use`.
    files: ['e2e/**'],
    rules: { 'no-empty-pattern': 'off', 'react-hooks/rules-of-hooks': 'off' },
  },
]);
