const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const { readdirSync } = require('node:fs');

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/test/**', 'e2e/**'];
const WORKSPACES = ['api', 'content', 'server', 'dev', 'e2e', 'scripts', 'benchmarks', 'app/test'];

/** The project directories that each layer may import. docs/architecture.md explains the layers. */
const ALLOWED_IMPORTS = {
  api: [],
  content: [],
  server: ['api'],
  ui: [],
  domain: ['content'],
  i18n: ['domain', 'content'],
  widgets: ['domain', 'ui'],
  services: ['domain', 'content', 'api'],
  native: ['services', 'domain', 'content', 'widgets'],
  state: ['services', 'domain', 'content', 'i18n'],
  features: ['state', 'ui', 'domain', 'content', 'i18n', 'routes'],
  routes: ['domain', 'content'],
  navigation: ['features', 'state', 'ui', 'i18n', 'routes'],
  root: ['navigation', 'state', 'services', 'ui', 'i18n', 'domain', 'content'],
};

const toDirectory = (layer) => (WORKSPACES.includes(layer) ? `./${layer}` : `./app/src/${layer}`);
const layers = [...new Set([...Object.keys(ALLOWED_IMPORTS), ...WORKSPACES])];

const layerZones = Object.entries(ALLOWED_IMPORTS).map(([layer, allowedLayers]) => ({
  target: toDirectory(layer),
  from: layers.filter((other) => other !== layer && !allowedLayers.includes(other)).map(toDirectory),
}));

const featureZones = readdirSync(`${__dirname}/app/src/features`).map((feature) => ({
  target: `./app/src/features/${feature}`,
  from: './app/src/features',
  except: [`./${feature}`],
}));

const partialZones = [
  { target: './app/src/widgets', from: './app/src/ui', except: ['./tokens'] },
  {
    target: './app/src/domain',
    from: './content/src',
    except: ['./hijri', './text', './time-zones', './types'],
  },
  {
    target: ['./app/src/services', './app/src/native'],
    from: './content/src',
    except: ['./files', './types'],
  },
];

const BARREL_IMPORTS = ['phosphor-react-native', 'date-fns'].map((name) => ({
  name,
  allowTypeImports: true,
  message: 'Import the single module: Metro bundles the whole package otherwise.',
}));

module.exports = defineConfig([
  globalIgnores(['.cache', '**/.expo', 'app/android', 'app/ios', 'content/generated', 'test-results']),
  expoConfig,
  {
    settings: {
      'import/resolver': {
        typescript: { project: './tsconfig.json', conditionNames: ['import', 'require', 'default'] },
      },
    },
    rules: {
      'import/no-unresolved': 'error',
      // tsc performs these checks; the rules would parse every imported package again.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { project: './tsconfig.json', tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        { basePath: __dirname, zones: [...layerZones, ...featureZones, ...partialZones] },
      ],
    },
  },
  {
    files: ['app/index.ts', 'app/src/**/*.{ts,tsx}'],
    rules: {
      'no-restricted-imports': ['error', { paths: [...BARREL_IMPORTS, 'react-dom', 'react-native-web'] }],
    },
  },
  {
    files: ['app/index.ts', 'app/src/**/*.{ts,tsx}', 'content/src/**/*.ts'],
    ignores: ['app/src/services/console-logger.ts', ...TEST_FILES],
    rules: { 'no-console': 'error' },
  },
  {
    files: ['app/src/{domain,i18n}/**/*.ts', 'content/**/*.ts', 'api/**/*.ts'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: BARREL_IMPORTS,
          patterns: [{ regex: '^(react|expo|jotai)', message: 'This layer is pure.' }],
        },
      ],
    },
  },
  {
    // A require() call inside a function defers evaluation of a content file until its first use.
    files: ['content/src/**/*.ts', ...TEST_FILES],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
]);
