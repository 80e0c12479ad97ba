import { getWeightInUnit, isWeightInRange, parseWeight } from './weights';

it.each([
  ['4,5', 4.5],
  [' 4.5 ', 4.5],
  [',5', 0.5],
  ['４．５', 4.5],
  ['4 5', null],
  ['1,234.5', null],
  ['-4', null],
  ['1e2', null],
  ['', null],
])('parses %j as %j', (input, expected) => {
  expect(parseWeight(input)).toBe(expected);
});

it('parses every valid weight alike with a point and a comma', () => {
  const weights = Array.from({ length: 14_996 }, (_, index) => (index + 5) / 100);

  expect(
    weights.filter((weight) => parseWeight(String(weight).replace('.', ',')) !== weight),
  ).toEqual([]);
});

it.each([
  [0.049, 'kg', false],
  [0.05, 'kg', true],
  [150, 'kg', true],
  [150.01, 'kg', false],
  [330, 'lb', true],
  [331, 'lb', false],
])('%d %s is in range: %s', (value, unit, expected) => {
  expect(isWeightInRange(value, unit)).toBe(expected);
});

it.each([
  ['lb', 10],
  ['kg', 4.54],
])('shows an entry of 10 lb in %s as %d', (unit, expected) => {
  expect(getWeightInUnit({ enteredValue: 10, enteredUnit: 'lb', kg: 4.54 }, unit)).toBe(expected);
});
