// Renders HTML to PDF in Chromium. The browser preview uses it in place of expo-print.
import { parseFields } from '@cellhaul/server/http/input.js';
import { handleError } from '@cellhaul/server/middleware/errorHandler.js';
import { createRequestLogger } from '@cellhaul/server/middleware/requestLogger.js';
import express from 'express';
import { z } from 'zod';
import { launchChromium } from './chromium.js';

const MAX_BODY_SIZE_BYTES = 50 * 1024 * 1024;

const bodySchema = z.object({ html: z.string('html must be a string') });

/** Calls `operation(renderPdf)` with one browser, where `renderPdf(html)` returns the bytes of a PDF. */
export async function runWithPdfRenderer(operation) {
  // Request routing does not cover preconnect and DNS prefetch hints, so no host name or address resolves either.
  const browser = await launchChromium({ args: ['--host-resolver-rules=MAP * ~NOTFOUND'], handleSIGINT: false });
  try {
    const context = await browser.newContext({ javaScriptEnabled: false });
    await context.route('**', (route) => route.abort());
    const page = await context.newPage();
    return await operation(async (html) => {
      await page.setContent(html);
      return page.pdf({ preferCSSPageSize: true, printBackground: true });
    });
  } finally {
    await browser.close();
  }
}

async function sendPdf(request, response) {
  const { html } = parseFields(bodySchema, request.body ?? {});
  const bytes = await runWithPdfRenderer((renderPdf) => renderPdf(html));
  response.type('pdf').send(bytes);
}

/** Serves `POST /dev/pdf`, which takes `{ html }` and returns a PDF. */
export function createPdfRouter(logger) {
  const readBody = express.json({ limit: MAX_BODY_SIZE_BYTES });
  return express.Router().post('/dev/pdf', createRequestLogger(logger), readBody, sendPdf, handleError);
}
