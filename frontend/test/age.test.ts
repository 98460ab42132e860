import { parseAge } from '../src/lib/age';

test.each([
  ['4', 4],
  [' 4 Years old ', 4],
  ['2,5', 2.5],
  ['18 months', 1.5],
  ['３１', 31],
  ['0', 0],
])('parseAge reads "%s" as %d years', (text, expectedYears) => {
  expect(parseAge(text)).toBe(expectedYears);
});

test.each(['', '-1', '121', 'four', '6 weeks', '1e1'])('parseAge rejects "%s"', (text) => {
  expect(parseAge(text)).toBeUndefined();
});
