import { buildFileName, matchesSearch } from './text';

it.each([
  ['ANALISIS', true],
  [' sangre  análisis ', true],
  ['orina', false],
])('search for %j matches: %s', (query, expected) => {
  expect(matchesSearch('Análisis de sangre', query)).toBe(expected);
});

it.each([
  ['../../Rabies: 100%?', 'Rabies-100.pdf'],
  ['Łatka 疫苗', 'Łatka-疫苗.pdf'],
  ['🐶', 'pawhail.pdf'],
])('names the file of %j %j', (title, expected) => {
  expect(buildFileName(title, '.pdf')).toBe(expected);
});
