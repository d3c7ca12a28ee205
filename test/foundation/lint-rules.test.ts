import { spawnSync } from 'node:child_process';
import path from 'node:path';

const ESLINT_PATH = path.resolve('node_modules/eslint/bin/eslint.js');

const VIOLATIONS = [
  ['an import from dev/', "import '@/dev/preview/preview-services';", 'must not import from dev/'],
  ['a physical class', '<View className="flex-1 ml-2" />;', 'Use ms-'],
  ['a physical class in a template', '<View className={`text-right ${other}`} />;', 'Use ms-'],
  ['a physical class in a constant', "const ROW_CLASS_NAME = 'rounded-l-xl';", 'Use ms-'],
  ['a class on an animated view', '<Animated.View className="flex-1" />;', 'style prop'],
  ['a class on a gradient', '<LinearGradient className="flex-1" />;', 'style prop'],
  ['untranslated text', '<AppText>Hello</AppText>;', 'Translate'],
  ['untranslated Arabic text', '<AppText>مرحبا</AppText>;', 'Translate'],
  ['an untranslated label', '<Button label="Save" />;', 'Translate'],
  ['an untranslated toast', "showToast('Saved');", 'Translate'],
  ['router.push', "router.push('/privacy');", 'router.navigate'],
];
const VALID_LINE = '<View className="ms-2 rounded-lg border-border" aria-label={label} />;';

// ESLint takes seconds to start, so every sample is one line of a single file.
const lines = [...VIOLATIONS.map(([, line]) => line), VALID_LINE];
let messages;

beforeAll(() => {
  const { stdout } = spawnSync(
    process.execPath,
    [ESLINT_PATH, '--format=json', '--stdin', '--stdin-filename=components/Sample.tsx'],
    { input: lines.join('\n'), encoding: 'utf8' },
  );
  messages = JSON.parse(stdout)[0].messages;
});

function getRestrictionMessages(line) {
  return messages
    .filter((message) => message.line === lines.indexOf(line) + 1)
    .filter(({ ruleId }) => ruleId?.startsWith('no-restricted-'))
    .map(({ message }) => message);
}

test.each(VIOLATIONS)('ESLint rejects %s', (_name, line, expectedMessage) => {
  expect(getRestrictionMessages(line)).toEqual([expect.stringContaining(expectedMessage)]);
});

test('ESLint accepts logical classes and a label from a variable', () => {
  expect(getRestrictionMessages(VALID_LINE)).toEqual([]);
});
