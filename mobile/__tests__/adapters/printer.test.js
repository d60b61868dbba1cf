// Tests the printer adapter's calls to expo-print.
import { printAsync, printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';
import { printer } from '../../adapters/printer.js';
import { readText } from './fileFixtures.js';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-print');

const HTML = '<html><head><style>@page { margin: 25.4mm }</style></head><body>Handover</body></html>';
const RENDER_OPTIONS = { html: HTML, paperSize: 'A4', marginMm: 25.4 };

async function getPrintOptions(platform, options) {
  jest.replaceProperty(Platform, 'OS', platform);
  await printer.renderPdf({ ...RENDER_OPTIONS, ...options });
  return printToFileAsync.mock.lastCall[0];
}

describe('renderPdf', () => {
  beforeEach(() => printToFileAsync.mockResolvedValue({ uri: 'file:///unreadable.pdf', base64: 'JVBERg==' }));

  test('returns a readable file with the rendered bytes', async () => {
    expect(readText(await printer.renderPdf(RENDER_OPTIONS))).toBe('%PDF');
  });

  test.each([
    ['A4', 595, 842],
    ['Letter', 612, 792],
  ])('renders %s at %i × %i points', async (paperSize, width, height) => {
    expect(await getPrintOptions('android', { paperSize })).toMatchObject({ width, height });
  });

  test('passes the unchanged HTML at 100% text zoom on Android', async () => {
    expect(await getPrintOptions('android')).toMatchObject({ html: HTML, textZoom: 100 });
  });

  test('moves the margins from @page to the margins option on iOS', async () => {
    const { html, margins } = await getPrintOptions('ios');

    expect(margins).toEqual({ top: 72, right: 72, bottom: 72, left: 72 });
    expect(html).toContain('<style>@page { margin: auto } html { min-width: 451pt }</style></head>');
  });
});

describe('printPdf', () => {
  test('prints the URI', async () => {
    await printer.printPdf('file:///labels.pdf');

    expect(printAsync).toHaveBeenCalledWith({ uri: 'file:///labels.pdf' });
  });

  test('resolves on cancellation', async () => {
    printAsync.mockRejectedValueOnce({ code: 'ERR_PRINT_INCOMPLETE' });

    await expect(printer.printPdf('file:///labels.pdf')).resolves.toBeUndefined();
  });

  test('rethrows any other error', async () => {
    printAsync.mockRejectedValueOnce({ code: 'ERR_PRINTING_JOB_FAILED' });

    await expect(printer.printPdf('file:///labels.pdf')).rejects.toEqual({ code: 'ERR_PRINTING_JOB_FAILED' });
  });
});
