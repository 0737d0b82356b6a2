const eslint = require('@eslint/js');
const reactHooks = require('eslint-plugin-react-hooks');
const globals = require('globals');
const typescriptEslint = require('typescript-eslint');

// A layer may import only the layers after it.
const LAYERS = [
  'screens',
  'components',
  'hooks',
  'store',
  'services',
  'domain',
  'models',
];
const TEST_FILES = ['**/*.test.*', '__tests__/**', 'e2e/**', 'dev/jest/**'];

const DEV_IMPORTS = {
  regex: '^[./]+/dev/',
  message: 'Only dev/, tests and bench/ may import dev/.',
};
const FIREBASE_IMPORTS = {
  regex: '^firebase',
  message: 'Firebase calls belong in src/services/.',
};
const INDEX_IMPORTS = {
  regex: '^(date-fns|es-toolkit(/[a-z]+)?)$',
  message: 'Metro bundles all of an index. Import the file of each function.',
};
const REACT_IMPORTS = {
  regex: '^react',
  message: 'Domain and model code must not depend on React.',
};

function buildLayerConfig(layer, layerIndex) {
  const patterns = LAYERS.slice(0, layerIndex).map(upperLayer => ({
    regex: `^(\\.\\./)+${upperLayer}/`,
    message: `src/${layer}/ must not import src/${upperLayer}/.`,
  }));
  patterns.push(DEV_IMPORTS, INDEX_IMPORTS);
  if (layer !== 'services') {
    patterns.push(FIREBASE_IMPORTS);
  }
  if (layer === 'domain' || layer === 'models') {
    patterns.push(REACT_IMPORTS);
  }
  return {
    files: [`src/${layer}/**`],
    ignores: TEST_FILES,
    rules: {'no-restricted-imports': ['error', {patterns}]},
  };
}

module.exports = typescriptEslint.config(
  {ignores: ['android', 'ios', 'build', 'functions/lib']},
  eslint.configs.recommended,
  typescriptEslint.configs.strict,
  reactHooks.configs['recommended-latest'],
  {
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      '@typescript-eslint/no-empty-object-type': [
        'error',
        {allowInterfaces: 'with-single-extends'},
      ],
      '@typescript-eslint/no-unused-vars': [
        'error',
        {ignoreRestSiblings: true},
      ],
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: {globals: globals.node},
    rules: {'@typescript-eslint/no-require-imports': 'off'},
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        {allowExpressions: true},
      ],
    },
  },
  {
    // jest.mock factories are hoisted above imports, so they need require().
    files: TEST_FILES,
    rules: {'@typescript-eslint/no-require-imports': 'off'},
  },
  {
    files: ['index.js', 'App.tsx', 'src/**', 'functions/src/**', 'scripts/**'],
    ignores: TEST_FILES,
    rules: {'no-restricted-imports': ['error', {patterns: [DEV_IMPORTS]}]},
  },
  LAYERS.map(buildLayerConfig),
);
