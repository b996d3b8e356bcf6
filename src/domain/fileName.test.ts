import { createFileName } from './fileName';

it.each([
  ['Regular lessons', 'Regular-lessons.csv'],
  ['Lekcje skrócone 2027/28', 'Lekcje-skrócone-2027-28.csv'],
  ['../../secret', 'secret.csv'],
  ['???', 'Kurant.csv'],
  ['a'.repeat(300), `${'a'.repeat(50)}.csv`],
])('derives a safe file name from %j', (title, expected) => {
  expect(createFileName(title, 'csv')).toBe(expected);
});
