import fc from 'fast-check';
import { getTextDirection, isolateFormulas } from '@/lib/format/user-text';

test.each([
  ['3 متسعات in series', 'rtl'],
  ['C = Q / V صحيح؟', 'ltr'],
  ['١٢ + 3', undefined],
])('the direction of "%s" is %s', (text, direction) => {
  expect(getTextDirection(text)).toBe(direction);
});

describe('isolateFormulas', () => {
  test.each([
    ['التعجيل -3 m/s² ثابت', ['-3 m/s²']],
    ['متسعتان 3 µF و 4.5 µF.', ['3 µF', '4.5 µF']],
    ['مشتقة f(x) = 2x + 1 هي:', ['f(x) = 2x + 1']],
    ['احسب 5 - 3، ثم 2 × 10⁻⁶ C', ['5 - 3', '2 × 10⁻⁶ C']],
    ['السعة (تساوي 6 µF) هنا', ['6 µF']],
    ['راجع المحاضرة 3 عند الدقيقة 12.', []],
    ['The capacitance is 3 µF', []],
  ])('in "%s" it isolates %j', (text, expectedFormulas) => {
    const matches = isolateFormulas(text).matchAll(/\u2066(.*?)\u2069/g);
    expect([...matches].map((match) => match[1])).toEqual(expectedFormulas);
  });

  test('it adds nothing but isolation marks', () => {
    const unit = fc.constantFrom(...'سع 12.xµ²()-+=/');
    fc.assert(
      fc.property(fc.string({ unit, maxLength: 60 }), (text) => {
        expect(isolateFormulas(text).replace(/[\u2066\u2069]/g, '')).toBe(text);
      }),
    );
  });
});
