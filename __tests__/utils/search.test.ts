import { createSearchPredicate, normalizeSearchText } from '@utils/search';

it.each([
  ['pena', 'Peña Bakery', true],
  ["anne's", 'St. Anne’s rectory', true],
  ['lane 58', '58 Juniper Lane', true],
  ['58 road', '58 Juniper Lane', false],
  ['.*', 'Peña Bakery', false],
])('query "%s" against "%s" is %s', (query, text, expected) => {
  expect(createSearchPredicate(query)(normalizeSearchText(text))).toBe(expected);
});
