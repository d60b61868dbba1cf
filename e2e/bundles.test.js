// Tests that the release bundles of the phone app compile, and hold nothing that exists only for development.
import { readdir, readFile, rm } from 'node:fs/promises';
import path from 'node:path';
import { beforeAll, describe, expect, test } from 'vitest';
import { launchChromium } from '../dev/chromium.js';
import { DEMO_USERS } from '../dev/demo/names.js';
import { MOBILE_PROJECT_DIRECTORY } from '../dev/expoCli.js';
import { exportProject } from './support/expoExport.js';
import { collectPageErrors } from './support/pageErrors.js';
import { openPdfViewer } from './support/pdfWebView.js';

const API_URL = 'https://bundle-test.example.com';
const TEST_LOGIN_DOMAIN = DEMO_USERS.admin.email.split('@')[1];
// The Hermes compiler is not published for Linux on Arm.
const HAS_HERMES_COMPILER = process.platform !== 'linux' || process.arch === 'x64';

// One export of both platforms would transform and minify PDF.js twice. A second export finds it in Metro's cache.
describe.each(['ios', 'android'])('the %s bundle', (platform) => {
  let exportDirectory;
  let bundleBytes;
  let sourcePaths;

  beforeAll(async () => {
    // The app's own modules are the same on both platforms, so Hermes compiles them once.
    const bytecodeArguments = HAS_HERMES_COMPILER && platform === 'android' ? [] : ['--no-bytecode'];
    exportDirectory = await exportProject({
      projectDirectory: MOBILE_PROJECT_DIRECTORY,
      apiUrl: API_URL,
      exportArguments: ['--platform', platform, '--source-maps', '--no-minify', ...bytecodeArguments],
    });
    const readExportedFile = (relativePath) => readFile(path.join(exportDirectory, relativePath));
    const bundlePath = JSON.parse(await readExportedFile('metadata.json')).fileMetadata[platform].bundle;
    bundleBytes = await readExportedFile(bundlePath);
    sourcePaths = JSON.parse(await readExportedFile(`${bundlePath}.map`)).sources;
    return () => rm(exportDirectory, { recursive: true });
  });

  test('includes the production entry, the routes, the native adapters and the domain rules', () => {
    const expectedPaths = [
      '/mobile/index.js',
      '/mobile/app/_layout.js',
      '/mobile/adapters/camera.js',
      '/domain/stages.js',
    ];

    expect(sourcePaths).toEqual(expect.arrayContaining(expectedPaths));
  });

  test('includes no module of dev/, the server, the tests or react-native-web', () => {
    const forbiddenPath = /^\/(dev|e2e|server|mobile\/__tests__)\/|\/node_modules\/react-native-web\//;

    expect(sourcePaths.filter((sourcePath) => forbiddenPath.test(sourcePath))).toEqual([]);
  });

  test.each([TEST_LOGIN_DOMAIN, '/dev/pdf'])('does not contain the text %s', (text) => {
    expect(bundleBytes.includes(text)).toBe(false);
  });

  test('contains EXPO_PUBLIC_API_URL', () => {
    expect(bundleBytes.includes(API_URL)).toBe(true);
  });

  test("has a PDF viewer that renders a page's text", async ({ onTestFinished }) => {
    const browser = await launchChromium();
    onTestFinished(() => browser.close());
    const page = await browser.newPage();
    collectPageErrors(page);
    await page.setContent('Type test certificate');
    const htmlName = (await readdir(exportDirectory, { recursive: true })).find((name) => name.endsWith('.html'));

    await openPdfViewer(page, { htmlPath: path.join(exportDirectory, htmlName), pdfBytes: await page.pdf() });

    expect(await page.locator('.page:has(canvas) .textLayer span').first().textContent()).toBe('Type test certificate');
  });
});
