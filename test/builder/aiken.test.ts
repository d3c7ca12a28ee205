import fc from 'fast-check';
import { parseAiken } from '@/lib/builder/aiken';

const QUESTION = 'وحدة السعة؟\nأ) أوم\nب) فاراد\nالجواب: ب';
const EXPECTED_QUESTION = { text: 'وحدة السعة؟', options: ['أوم', 'فاراد'], correctIndex: 1 };

describe('accepted forms', () => {
  test.each([
    ['Latin letters', 'وحدة السعة؟\nA. أوم\nB. فاراد\nANSWER: B'],
    ['lower-case letters', 'وحدة السعة؟\na) أوم\nb) فاراد\nAnswer: b'],
    ['hyphens, and alef without hamza', 'وحدة السعة؟\nا-أوم\nب - فاراد\nالاجابة : ب'],
    ['letters in parentheses', 'وحدة السعة؟\n(أ) أوم\n(ب) فاراد\nالإجابة الصحيحة: (ب)'],
    ['an answer in the other script', 'وحدة السعة؟\nأ) أوم\nب) فاراد\nANSWER: B'],
    ['an answer that repeats the option', 'وحدة السعة؟\nأ) أوم\nب) فاراد\nالجواب: ب) فاراد'],
    ["an answer that is the option's text", 'وحدة السعة؟\nأ) أوم\nب) فاراد\nالجواب: فاراد'],
    ['an answer without a colon', 'وحدة السعة؟\nأ) أوم\nب) فاراد\nالجواب ب'],
    ['a number in Arabic digits', `١٢- ${QUESTION}`],
    ['a number after س', `س٣/ ${QUESTION}`],
    ['a number on its own line', `السؤال 4:\n${QUESTION}`],
    ['tabs and no-break spaces', '1.\tوحدة\u00A0السعة؟\nأ)\tأوم\nب)\u00A0فاراد\nالجواب:\u00A0ب'],
    [
      'direction marks',
      '\uFEFF\u202Bوحدة السعة؟\u202C\n\u200Fأ\u200E) أوم\nب) فاراد\nالجواب: \u200Fب',
    ],
    ['options in table cells', 'وحدة السعة؟\nأ) أوم\tب) فاراد\nالجواب: ب'],
    ['WhatsApp bold', '*وحدة السعة؟*\nأ) أوم\nب) فاراد\n*الجواب:* ب'],
    ['a WhatsApp message header', `[11/1, 8:15 PM] أ. حيدر: ${QUESTION}`],
  ])('reads %s', (_, text) => {
    expect(parseAiken(text)).toMatchObject({ questions: [EXPECTED_QUESTION], errors: [] });
  });

  test('reads six Arabic options', () => {
    const { questions } = parseAiken('س؟\nأ) 1\nب) 2\nج) 3\nد) 4\nهـ) 5\nو) 6\nالإجابة: هـ');
    expect(questions).toMatchObject([{ options: [...'123456'], correctIndex: 4 }]);
  });

  test('keeps the lines of a multi-line question', () => {
    const { questions } = parseAiken('Which is true?\n1. x > 0\n2. x < 0\nA) 1\nB) 2\nANSWER: A');
    expect(questions[0].text).toBe('Which is true?\n1. x > 0\n2. x < 0');
  });

  test('joins an option that wraps onto another line', () => {
    const { questions } = parseAiken('Q?\nA) first\npart\nB) second\nANSWER: A');
    expect(questions[0].options).toEqual(['first part', 'second']);
  });

  test('reads an explanation after the answer', () => {
    const { questions } = parseAiken(`${QUESTION}\nالشرح: نسبة إلى فاراداي\n${QUESTION}`);
    expect(questions.map(({ explanation }) => explanation)).toEqual(['نسبة إلى فاراداي', '']);
  });

  test.each([
    '3.5 + 1 = ?',
    '5 - x = 2',
    '1/2 + 1/4',
    'a-b = ?',
    'E. coli is:',
    '10:30 plus 1 h',
    'س2 - 4 = 0',
    'Answer: which one?',
  ])('keeps the start of the question "%s"', (text) => {
    expect(parseAiken(`${text}\nA) x\nB) y\nANSWER: A`).questions[0].text).toBe(text);
  });
});

describe('blocks that cannot be read', () => {
  test.each([
    ['missing_answer', 'Q?\nA) x\nB) y'],
    ['unknown_answer', 'Q?\nA) x\nB) y\nANSWER: C'],
    ['unknown_answer', 'Q?\nA) x\nB) y\nANSWER: A, B'],
    ['too_few_options', 'Q?\nA) x\nANSWER: A'],
    ['too_few_options', 'Chapter 1'],
    ['too_many_options', 'Q?\nA) 1\nB) 2\nC) 3\nD) 4\nE) 5\nF) 6\nG) 7\nANSWER: A'],
    ['option_order', 'Q?\nA) x\nC) y\nANSWER: A'],
    ['empty_option', 'Q?\nA) x\nB)\nANSWER: A'],
    ['missing_text', 'A) x\nB) y\nANSWER: A'],
  ])('%s is reported by line number, and the other blocks are kept (%#)', (reason, source) => {
    expect(parseAiken([QUESTION, source, QUESTION].join('\n\n'))).toMatchObject({
      questions: [EXPECTED_QUESTION, EXPECTED_QUESTION],
      errors: [{ lineNumber: 6, reason, source }],
    });
  });

  test('a missing answer does not swallow the question on the next line', () => {
    expect(parseAiken(`Q?\nA) x\nB) y\n${QUESTION}`)).toMatchObject({
      questions: [{ ...EXPECTED_QUESTION, lineNumber: 4 }],
      errors: [{ lineNumber: 1, reason: 'missing_answer' }],
    });
  });
});

describe('properties', () => {
  const phraseArbitrary = fc
    .array(fc.constantFrom('السعة', 'فرق', 'الجهد', 'charge', '9µF', '3.5', '٤٢', 'x²'), {
      minLength: 1,
      maxLength: 4,
    })
    .map((words) => words.join(' '));
  const questionArbitrary = fc
    .record({
      lines: fc.array(phraseArbitrary, { minLength: 1, maxLength: 3 }),
      options: fc.array(phraseArbitrary, { minLength: 2, maxLength: 6 }),
      seed: fc.nat(),
    })
    .map(({ lines, options, seed }) => ({
      text: lines.join('\n'),
      options,
      correctIndex: seed % options.length,
    }));
  const styleArbitrary = fc.record({
    letters: fc.constantFrom(
      [...'ABCDEF'],
      [...'abcdef'],
      ['أ', 'ب', 'ج', 'د', 'هـ', 'و'],
      [...'ابجدهو'],
    ),
    label: fc.constantFrom('#. ', '#) ', '(#) ', '#- ', '#)\t', '#)\u00A0'),
    number: fc.constantFrom('', '7. ', '٧) ', 'س7: ', 'Q7) '),
    answer: fc.constantFrom('ANSWER: ', 'الجواب: ', 'الإجابة:', 'الاجابة / '),
    linePrefix: fc.constantFrom('', ' ', '\u200F', '\u202B'),
    lineEnd: fc.constantFrom('\n', '\r\n', '\r', ' \n\n', '\r\n\r\n'),
    blankLineCount: fc.nat(2),
  });

  function formatQuestions(questions, style) {
    const lines = questions.flatMap(({ text, options, correctIndex }) => [
      ...(style.number + text).split('\n'),
      ...options.map((option, index) => style.label.replace('#', style.letters[index]) + option),
      style.answer + style.letters[correctIndex],
      ...Array(style.blankLineCount).fill(''),
    ]);
    return lines.map((line) => style.linePrefix + line).join(style.lineEnd);
  }

  test('questions written in any accepted style are read back unchanged', () => {
    fc.assert(
      fc.property(
        fc.array(questionArbitrary, { maxLength: 5 }),
        styleArbitrary,
        (questions, style) => {
          expect(parseAiken(formatQuestions(questions, style))).toMatchObject({
            questions,
            errors: [],
          });
        },
      ),
      { numRuns: 500 },
    );
  });

  test('any mix of lines yields only complete questions', () => {
    const lineArbitrary = fc.oneof(
      fc.constantFrom(
        '',
        'Q?',
        'A) x',
        'B) y',
        'C)',
        'ANSWER: A',
        'ANSWER: C',
        'A) x\nB) y\nANSWER: B',
      ),
      fc.string({ unit: 'binary' }),
    );
    fc.assert(
      fc.property(fc.array(lineArbitrary, { maxLength: 40, size: 'max' }), (lines) => {
        for (const { text, options, correctIndex } of parseAiken(lines.join('\n')).questions) {
          expect([text, ...options]).not.toContain('');
          expect(options.length).toBeGreaterThanOrEqual(2);
          expect(options[correctIndex]).toBeDefined();
        }
      }),
      { numRuns: 500 },
    );
  });
});
