import fc from 'fast-check';
import { numberOrNull, readDecimal, readNumber } from './typed-input';

const refusal = (code, details = {}) =>
  expect.objectContaining({ code, details: expect.objectContaining(details) });

test.each([
  ['1,000', 0, '1000'],
  ['1,000', 3, '1000'],
  ['1,250', 2, '1250'],
  ['1.250', 3, '1.25'],
  ['0,05', 4, '0.05'],
  ['0,050', 4, '0.05'],
  ['0,3', 3, '0.3'],
  ['.5', 2, '0.5'],
  ['5.', 2, '5'],
  ['007', 0, '7'],
  [' $1,082.50 ', 2, '1082.5'],
  ['1.082,50 $', 2, '1082.5'],
  ['1 000', 0, '1000'],
  ['1\u202f000,25', 2, '1000.25'],
  ['1.000.000', 0, '1000000'],
  ['１２', 0, '12'],
  ['−3', 0, '-3'],
  ['-0', 0, '0'],
  ['123456789.123456789', undefined, '123456789.123456789'],
])('%p with %p places is %p', (typed, places, exact) => {
  expect(readDecimal(typed, places)).toBe(exact);
});

test.each([
  ['1,250', 3, '1.25', '1250'],
  ['1.500', 0, '1.5', '1500'],
])('%p with %p places names both readings', (typed, places, small, large) => {
  expect(() => readNumber(typed, places, 'qty')).toThrow(
    refusal('ambiguous_number', { field: 'qty', typed, small, large }),
  );
});

test.each([
  'abc',
  '1 2',
  '1e3',
  '0x10',
  '1,00,0',
  '1,000,5',
  '.',
  '-',
  '--1',
  '1.2.3',
])('%p is not a number', typed => {
  expect(() => readNumber(typed)).toThrow(refusal('not_a_number'));
  expect(numberOrNull(typed)).toBeNull();
});

test('a blank is missing, never zero', () => {
  expect(() => readNumber('  ')).toThrow(refusal('required'));
});

test('money reads back as it was written, in any of these habits', () => {
  fc.assert(
    fc.property(
      fc.nat(99_999_999_999),
      fc.constantFrom('en-US', 'es-ES', 'fr-FR', 'de-CH'),
      (cents, locale) => {
        const typed = (cents / 100).toLocaleString(locale, {
          minimumFractionDigits: 2,
        });
        expect(readNumber(typed, 2)).toBe(cents / 100);
      },
    ),
    { seed: 1 },
  );
});
