import fc from 'fast-check';
import {
  createHistory,
  getReadableSequence,
  hasMissingMessages,
  mergeMessages,
} from '@/lib/chat/history';
import { createMessage } from './chat-server';

const EMPTY_HISTORY = createHistory({ items: [], nextCursor: null });
const sequencesArbitrary = fc.array(fc.integer({ min: 1, max: 8 }), { maxLength: 30 });

function mergeSequences(sequences) {
  const messages = sequences.map((sequence) => createMessage(sequence));
  return messages.reduce((history, message) => mergeMessages(history, [message]), EMPTY_HISTORY);
}

test('messages in any order and with repeats end up once each, newest first', () => {
  fc.assert(
    fc.property(sequencesArbitrary, (sequences) => {
      const expected = [...new Set(sequences)].sort((a, b) => b - a);
      expect(mergeSequences(sequences).messages.map(({ sequence }) => sequence)).toEqual(expected);
    }),
  );
});

test('messages are missing exactly when the sequences have a gap', () => {
  fc.assert(
    fc.property(sequencesArbitrary, (sequences) => {
      const hasGap = new Set(sequences).size < Math.max(0, ...sequences);
      expect(hasMissingMessages(mergeSequences(sequences))).toBe(hasGap);
    }),
  );
});

test('a message after a gap is not readable', () => {
  expect(getReadableSequence(mergeSequences([1, 2, 4]), 'student-1')).toBe(2);
});
