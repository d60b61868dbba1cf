// Renders HTML to a PDF file, and sends a PDF to the system's print dialog.
import { printAsync, printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';
import { createCacheFile } from './files.js';

const POINTS_PER_MM = 72 / 25.4;
const PAPER_SIZES_PT = { A4: { width: 595, height: 842 }, Letter: { width: 612, height: 792 } };

/**
 * Older WebKit versions ignore `@page` margins and newer ones apply them, so `margin: auto` leaves the margins to the
 * `margins` option on all of them. `min-width` makes WebKit scale the page so that CSS lengths keep their true size.
 */
function getIosOptions({ html, paperWidthPt, marginMm }) {
  const marginPt = marginMm * POINTS_PER_MM;
  const contentWidthPt = Math.round(paperWidthPt - 2 * marginPt);
  const style = `<style>@page { margin: auto } html { min-width: ${contentWidthPt}pt }</style>`;
  return {
    html: html.replace('</head>', `${style}</head>`),
    margins: { top: marginPt, right: marginPt, bottom: marginPt, left: marginPt },
  };
}

/** Returns the URI of the PDF. The `<head>` of `html` must declare an `@page` rule with `paperSize` and `marginMm`. */
async function renderPdf({ html, paperSize, marginMm }) {
  const { width, height } = PAPER_SIZES_PT[paperSize];
  // Android reads the margins from `@page`, and applies the phone's font scale unless textZoom is set.
  const platformOptions =
    Platform.OS === 'ios' ? getIosOptions({ html, paperWidthPt: width, marginMm }) : { html, textZoom: 100 };

  // On Android, Expo Go does not let the app read the file that expo-print writes, so the bytes are written again.
  const { base64 } = await printToFileAsync({ ...platformOptions, width, height, base64: true });
  const file = createCacheFile('document.pdf');
  file.write(base64, { encoding: 'base64' });
  return file.uri;
}

async function printPdf(uri) {
  try {
    await printAsync({ uri });
  } catch (error) {
    // iOS rejects when the user closes the dialog without printing.
    if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
  }
}

export const printer = { renderPdf, printPdf };
