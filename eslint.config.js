const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const globals = require('globals');

/** A layer may import those after it, and `constants` and `assets`. */
const LAYERS = ['app', 'components', 'hooks', 'stores', 'services', 'study'];
const SHIPPED = ['index.ts', ...[...LAYERS, 'constants'].map((folder) => `${folder}/**`)];
const UNSHIPPED = ['bench', 'content', 'e2e', 'scripts', 'testing'];
const TESTS = ['**/*.test.{ts,tsx}', 'testing/**', 'e2e/**'];

const NETWORK = [
  'fetch',
  'XMLHttpRequest',
  'WebSocket',
  'EventSource',
  'WebTransport',
  'RTCPeerConnection',
];
const OFFLINE = 'The app makes no network calls.';
const HERMES = 'Hermes, the engine on phones, lacks this.';
const ITERATOR_HELPERS = 'map|filter|take|drop|flatMap|reduce|toArray|forEach|some|every|find';

const banned = (message, object, names) => names.map((property) => ({ object, property, message }));
const bannedProperties = [
  ...banned(OFFLINE, undefined, [...NETWORK, 'sendBeacon']),
  ...banned(HERMES, undefined, ['toSorted']),
  ...banned(HERMES, 'Object', ['groupBy']),
  ...banned(HERMES, 'Map', ['groupBy']),
  ...banned(HERMES, 'Array', ['fromAsync']),
  ...banned(HERMES, 'Intl', [
    'RelativeTimeFormat',
    'PluralRules',
    'ListFormat',
    'Segmenter',
    'Locale',
  ]),
];
const bannedSyntax = [
  {
    selector: `MemberExpression[property.name=/^(${ITERATOR_HELPERS})$/][object.callee.property.name=/^(keys|values|entries|matchAll)$/][object.callee.object.name!="Object"]`,
    message: `${HERMES} Spread the iterator into an array.`,
  },
];
const bannedImports = [
  { regex: '^date-fns(-tz)?$', message: 'Import one function by its path: the index is large.' },
  { regex: '^date-fns/intlFormatDistance$', message: HERMES },
];

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'android/', 'ios/'] },
  expo,
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  { files: TESTS, languageOptions: { globals: globals.jest } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: SHIPPED,
    ignores: TESTS,
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          basePath: __dirname,
          zones: LAYERS.map((target, depth) => ({
            target,
            from: [...LAYERS.slice(0, depth), ...UNSHIPPED],
            message: `Imports run one way: ${LAYERS.join(' → ')}.`,
          })),
        },
      ],
      'no-restricted-globals': [
        'error',
        ...NETWORK.map((name) => ({ name, message: OFFLINE })),
        ...['Temporal', 'Iterator'].map((name) => ({ name, message: HERMES })),
      ],
      'no-restricted-properties': ['error', ...bannedProperties],
      'no-restricted-syntax': ['error', ...bannedSyntax],
      'no-restricted-imports': ['error', { patterns: bannedImports }],
    },
  },
  {
    files: ['study/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            ...bannedImports,
            { regex: '^(?!\\.|date-fns)', message: 'The rules are pure.' },
          ],
        },
      ],
      'no-restricted-syntax': [
        'error',
        ...bannedSyntax,
        ...[
          'MemberExpression[property.name="now"][object.name=/^(Date|performance)$/]',
          'MemberExpression[property.name="random"][object.name="Math"]',
          'NewExpression[callee.name="Date"][arguments.length=0]',
        ].map((selector) => ({ selector, message: 'Take time and chance as arguments.' })),
      ],
    },
  },
]);
