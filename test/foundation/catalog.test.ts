import { readFileSync } from 'node:fs';
import { formatter } from '@lingui/format-po';

const entries = Object.values(formatter().parse(readFileSync('locales/ar.po', 'utf8'), {}));
const pluralEntries = entries.filter(({ message }) => message.includes(', plural,'));

function findMessages(candidates, predicate) {
  return candidates.filter(predicate).map(({ message }) => message);
}

function getPlaceholderNames(text) {
  const names = [...text.matchAll(/(?<!(?:zero|one|two|few|many|other|=\d+) ){(\w+)[,}]/g)];
  return [...new Set(names.map(([, name]) => name))].sort().join();
}

test('every message has an Arabic translation', () => {
  expect(findMessages(entries, ({ translation }) => !translation)).toEqual([]);
});

test('every translation has the placeholders of its message', () => {
  const hasOtherPlaceholders = ({ message, translation }) =>
    getPlaceholderNames(message) !== getPlaceholderNames(translation);
  expect(findMessages(entries, hasOtherPlaceholders)).toEqual([]);
});

test('every Arabic plural has all six forms', () => {
  const forms = ['zero', 'one', 'two', 'few', 'many', 'other'];
  const lacksForm = ({ translation }) => forms.some((form) => !translation.includes(`${form} {`));
  expect(findMessages(pluralEntries, lacksForm)).toEqual([]);
});

test('no plural uses #, which iOS would print in Arabic digits', () => {
  const hasOctothorpe = ({ message, translation }) => `${message}${translation}`.includes('#');
  expect(findMessages(pluralEntries, hasOctothorpe)).toEqual([]);
});

test('no translation has Arabic digits', () => {
  expect(findMessages(entries, ({ translation }) => /[٠-٩]/.test(translation))).toEqual([]);
});
