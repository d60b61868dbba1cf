// Tests file name sanitization and deduplication.
import { getUniqueFileName, sanitizeFileName } from '../../adapters/fileNames.js';

test.each([
  ['江苏储能电站 Prüfung.pdf', '江苏储能电站 Prüfung.pdf'],
  ['../../report.pdf', '_.._report.pdf'],
  ['a[1]|50%#?.pdf', 'a_1__50___.pdf'],
  ['line\nbreak.csv', 'line_break.csv'],
  ['.pdf', 'file.pdf'],
  ['..', 'file'],
  ['', 'file'],
])('sanitizeFileName converts %j to %j', (fileName, expectedName) => {
  expect(sanitizeFileName(fileName)).toBe(expectedName);
});

test.each(['电', '🔋'])('sanitizeFileName truncates a long name of %s to 255 well-formed bytes', (character) => {
  const fileName = sanitizeFileName(`a${character.repeat(300)}.pdf`);

  expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
  expect(fileName.endsWith(`${character}.pdf`)).toBe(true);
});

test.each([
  [[], 'report.pdf'],
  [['REPORT.pdf'], 'report (2).pdf'],
  [['report.pdf', 'report (2).pdf'], 'report (3).pdf'],
])('getUniqueFileName with existingNames %j returns %j', (existingNames, expectedName) => {
  expect(getUniqueFileName('report.pdf', existingNames)).toBe(expectedName);
});
