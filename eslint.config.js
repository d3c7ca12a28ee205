const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const lingui = require('eslint-plugin-lingui');
const globals = require('globals');

const PRODUCT_FILES = ['{app,components,hooks,lib}/**/*.{ts,tsx}', 'App.tsx', 'index.tsx'];

// Classes that ignore the app's layout direction on a phone, although a browser honours some.
const PHYSICAL_CLASS =
  '/(^|\\s)(-?(ml|mr|pl|pr|left|right|space-x)-[\\d[a]|text-(start|end|right)|border-[selr](\\s|-|$)|rounded-[tb]?[lr](\\s|-|$)|rtl:|ltr:)/';
const PHYSICAL_CLASS_MESSAGE =
  'Use ms-, me-, ps-, pe-, start-, end-, rounded-s, rounded-e or gap-.';
const CLASS_NAME_HOLDER =
  ":matches(JSXAttribute[name.name=/[cC]lassName$/], Property[key.name='className'], VariableDeclarator[id.name=/CLASS_NAME/])";
// On a phone NativeWind styles only React Native's own components, and drops these classes silently.
const UNSTYLED_COMPONENT =
  "JSXOpeningElement:matches([name.object.name='Animated'], [name.name=/^(Image|LinearGradient|BlurView|VideoView|Svg|ScreenScrollView|DraggableFlatList|Keyboard\\w+View)$/])";
const TEXT_PROP =
  '/^(label|title|subtitle|message|placeholder|hint|overline|aria-label|accessibility(Label|Hint)|\\w+(Label|Message))$/';
const HAS_WORD = '/[A-Za-z\\u0600-\\u06FF]{2}/';
const UNTRANSLATED_MESSAGE = 'Translate this text with the t or msg macro.';

module.exports = defineConfig([
  { ignores: ['server', '**/dist', '**/.expo', 'android', 'ios', 'types/api.ts'] },
  expoConfig,
  { settings: { 'import/ignore': ['node_modules', '\\.(po|css)$'] } },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  { files: ['test/**'], languageOptions: { globals: globals.jest } },
  // A Playwright fixture declares its dependencies by destructuring, even when it has none.
  { files: ['e2e/**'], rules: { 'no-empty-pattern': 'off' } },
  {
    files: [...PRODUCT_FILES, 'dev/**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: PRODUCT_FILES,
    plugins: { lingui },
    rules: {
      'lingui/t-call-in-function': 'error',
      'lingui/no-expression-in-message': 'error',
      'no-restricted-imports': [
        'error',
        {
          paths: [
            {
              name: 'react-native',
              importNames: ['Alert'],
              message: 'Confirm with ConfirmSheet, and report with showToast.',
            },
          ],
          patterns: [
            {
              group: ['**/dev/**', '**/server/**', '**/test/**'],
              message: 'Product code must not import from dev/, server/ or test/.',
            },
          ],
        },
      ],
      'no-restricted-properties': [
        'error',
        {
          object: 'router',
          property: 'push',
          message: 'Use router.navigate, which does not open a screen twice after a double tap.',
        },
      ],
      'no-restricted-syntax': [
        'error',
        ...[
          `${CLASS_NAME_HOLDER} Literal[value=${PHYSICAL_CLASS}]`,
          `${CLASS_NAME_HOLDER} TemplateElement[value.raw=${PHYSICAL_CLASS}]`,
        ].map((selector) => ({ selector, message: PHYSICAL_CLASS_MESSAGE })),
        {
          selector: `${UNSTYLED_COMPONENT} > JSXAttribute[name.name=/[cC]lassName$/]`,
          message: 'Use the style prop on this component.',
        },
        ...[
          `JSXElement[openingElement.name.name!='Trans'] > JSXText[value=${HAS_WORD}]`,
          `JSXElement > JSXExpressionContainer > Literal[value=${HAS_WORD}]`,
          `JSXAttribute[name.name=${TEXT_PROP}] > Literal[value=${HAS_WORD}]`,
          `JSXAttribute :not(CallExpression) > ObjectExpression > Property[key.name=${TEXT_PROP}] > Literal.value[value=${HAS_WORD}]`,
          `CallExpression[callee.name='showToast'] > Literal:first-child`,
        ].map((selector) => ({ selector, message: UNTRANSLATED_MESSAGE })),
      ],
    },
  },
]);
