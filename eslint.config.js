const reactNativeConfig = require('@react-native/eslint-config/flat');

// Each barrel adds megabytes to the phone bundle.
const BARREL_IMPORTS = [
  {
    name: 'lucide-react-native',
    message: 'Import lucide-react-native/icons/<name>.',
    allowTypeImports: true,
  },
  {
    name: 'victory-native',
    message: 'Import victory-native/lib/components/<name>.',
    allowTypeImports: true,
  },
  { name: 'date-fns', message: 'Import date-fns/<function>.' },
];

const NON_PRODUCTION_DIRECTORIES = ['dev', 'server', 'e2e', '__tests__'];
const VIEW_DIRECTORIES = ['screens', 'components', 'hooks', 'navigation'];

/** Forbids `files` to import from `directories` or from non-production code. */
function restrictImports(files, directories, extraPatterns = []) {
  const names = [...NON_PRODUCTION_DIRECTORIES, ...directories].join('|');
  const pattern = {
    regex: `^(\\.{1,2}/)+(${names})/`,
    message:
      'Imports point one way: screens, components and hooks, store, services, domain.',
  };
  return {
    files,
    rules: {
      'no-restricted-imports': [
        'error',
        { paths: BARREL_IMPORTS, patterns: [pattern, ...extraPatterns] },
      ],
    },
  };
}

module.exports = [
  {
    ignores: [
      'server/',
      '**/build/',
      '**/dist/',
      'ios/',
      'vendor/',
      'src/store/api/generated/',
    ],
  },
  ...reactNativeConfig,
  {
    linterOptions: { noInlineConfig: true },
    rules: { 'no-nested-ternary': 'error', 'no-void': 'off' },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/ban-ts-comment': 'error',
    },
  },
  {
    files: ['App.tsx', '{src,dev,packages/*/src}/**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true },
      ],
    },
  },
  {
    files: ['packages/domain/**'],
    rules: { 'no-bitwise': 'off' },
  },
  {
    files: ['packages/domain/src/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^[^.]',
              message: '@homefelt/domain has no runtime dependency.',
            },
          ],
        },
      ],
    },
  },
  restrictImports(['index.js', 'App.tsx', 'src/**'], []),
  restrictImports(['src/{components,hooks}/**'], ['screens']),
  restrictImports(['src/{store,offline,realtime}/**'], VIEW_DIRECTORIES, [
    {
      regex: '^react-native|/toasts$',
      message: 'The nine-client simulation runs this layer in plain Node.',
    },
  ]),
  restrictImports(
    ['src/{services,theme,utils}/**'],
    [...VIEW_DIRECTORIES, 'store', 'offline', 'realtime'],
  ),
];
