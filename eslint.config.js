import { join } from 'node:path';
import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, includeIgnoreFile } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

/** The folders of `src/`, top first. Each may import its own level and those below it. */
const LAYERS = [['app'], ['features'], ['data'], ['geography'], ['ui', 'i18n'], ['domain']];

const NOT_SHIPPED = {
  regex: '^(\\.\\./)+(dev|test|e2e|bench)/',
  message: 'Shipped code holds no stand-in: have an entry point hand it in.',
};
const NOT_IN_THE_APP = { regex: '^(\\.\\./)+(server|scripts)/|^node:', message: 'This runs on Node only.' };
const NOT_PURE = {
  regex: '^(react|expo|zustand|rxdb)|^(@/|(\\.\\./)+(src/)?)(app|features|data|ui|i18n)/',
  message: 'This folder runs on Node and bare Hermes too: use only pure code.',
};

function restrictImports(files, patterns) {
  return { files, ignores: ['**/*.test.*'], rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

const layerRules = LAYERS.flatMap((folders, level) =>
  folders.map((folder) => {
    const above = LAYERS.slice(0, level).flat();
    const upward = {
      regex: `^(@/|(\\.\\./)+)(${above.join('|')})/`,
      message: 'Imports point down: app, features, data, geography, ui and i18n, domain.',
    };
    const isPure = folder === 'domain' || folder === 'geography';
    return restrictImports(
      [`src/${folder}/**`],
      [NOT_SHIPPED, NOT_IN_THE_APP, upward, ...(isPure ? [NOT_PURE] : [])],
    );
  }),
);

/** The globals of browsers and of Node that React Native and Expo provide too. */
const ON_PHONES = `AbortController AbortSignal URL URLSearchParams cancelAnimationFrame cancelIdleCallback
  clearInterval clearTimeout console fetch performance process queueMicrotask requestAnimationFrame
  requestIdleCallback require setInterval setTimeout structuredClone`.split(/\s+/);

const message = 'Phones run Hermes, which may lack this. Code for browsers alone goes in a .web file.';
const missing = (object, properties) =>
  properties.map((property) => ({ ...(object && { object }), property, message }));

const hermesRules = {
  files: ['src/**'],
  ignores: ['**/*.test.*', '**/*.web.*', '**/web/**'],
  rules: {
    'no-restricted-globals': [
      'error',
      ...Object.keys({ ...globals.browser, ...globals.node })
        .filter((name) => !ON_PHONES.includes(name))
        .map((name) => ({ name, message })),
    ],
    'no-restricted-properties': [
      'error',
      ...missing(null, ['toSorted']),
      ...missing('Array', ['fromAsync']),
      ...['Object', 'Map'].flatMap((object) => missing(object, ['groupBy'])),
      ...missing('Intl', [
        'DisplayNames',
        'ListFormat',
        'Locale',
        'PluralRules',
        'RelativeTimeFormat',
        'Segmenter',
      ]),
    ],
  },
};

export default defineConfig(
  includeIgnoreFile(join(import.meta.dirname, '.gitignore')),
  js.configs.recommended,
  typescript.configs.recommended,
  {
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
    },
  },
  { files: ['{src,dev}/**/*.{ts,tsx}'], extends: [reactHooks.configs.flat.recommended] },
  { files: ['**/*.{js,cjs}'], languageOptions: { globals: globals.node } },
  { files: ['**/*.cjs'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  restrictImports(['src/*'], [NOT_SHIPPED, NOT_IN_THE_APP]),
  layerRules,
  hermesRules,
  restrictImports(['server/**', 'scripts/**'], [NOT_SHIPPED, NOT_PURE]),
);
