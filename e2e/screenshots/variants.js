// The conditions in which a scene is captured. `before` runs before its page loads, and `after` before the capture.

const PHONE = { width: 390, height: 844 };
const NARROW_PHONE = { width: 320, height: 640 };
const API_REQUESTS = '**/api/**';

/** Runs in the page. A browser has no font scale, so this imitates 200% with the limits that the app's Text sets. */
function enlargeText() {
  const { document, getComputedStyle } = globalThis;
  const scalesBySize = { 11: 1, 17: 1.5, 20: 1.5, 22: 1.4, 28: 1.3 };
  const texts = [...document.querySelectorAll('[dir="auto"], input, textarea, select')]
    .map((element) => {
      const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
      return { element, fontFamily, size: parseFloat(fontSize), lineHeight: parseFloat(lineHeight) };
    })
    .filter(({ fontFamily }) => !/ionicons/i.test(fontFamily));

  for (const { element, size, lineHeight } of texts) {
    const scale = scalesBySize[size] ?? 2;
    Object.assign(element.style, { fontSize: `${size * scale}px`, lineHeight: `${lineHeight * scale}px` });
  }
}

/** react-native-web always reports a fontScale of 1, and some layouts depend on it. */
async function doubleFontScale(route) {
  const response = await route.fetch();
  const script = await response.text();
  return route.fulfill({ response, body: script.replaceAll('fontScale: 1,', 'fontScale: 2,') });
}

const LONG_TEXT_BY_FIELD = {
  serial: (text) => text.padEnd(40, 'X0'),
  reference: (text) => text.padEnd(32, 'X0'),
  model: (text) => `${text} Liquid-Cooled Container Generation 3`,
  name: (text) => `${text} and Associated Grid Connection Infrastructure, Land North of the Substation`.slice(0, 85),
  siteName: (text) => LONG_TEXT_BY_FIELD.name(text),
  assignedEngineerName: (text) => `${text} of the Northern Commissioning Team`,
};

async function lengthenResponseText(route) {
  const request = route.request();
  // The app sends back the serials that it was given.
  const postData = request.url().endsWith('/resolve-codes') ? request.postData().replace(/(X0)+X?"/g, '"') : undefined;
  const response = await route.fetch({ postData });
  if (!response.headers()['content-type']?.includes('json')) return route.fulfill({ response });
  const json = JSON.parse(
    await response.text(),
    (name, value) => (value && LONG_TEXT_BY_FIELD[name]?.(value)) || value,
  );
  return route.fulfill({ response, json });
}

function failRequest(route) {
  const json = { code: 'DATABASE_UNAVAILABLE', message: "The server can't reach its database. Try again shortly." };
  return route.fulfill({ status: 503, json });
}

/**
 * The variants without `before` share one page load, in this order: `after` is not undone.
 * With `hasNoData`, the scenes that need presses are left out.
 */
export const VARIANTS = {
  light: { viewport: PHONE },
  dark: { viewport: PHONE, colorScheme: 'dark' },
  full: { viewport: { ...PHONE, height: 2000 } },
  tablet: { viewport: { width: 768, height: 1024 } },
  offline: { viewport: PHONE, after: (page) => page.context().setOffline(true) },
  'large-text': {
    viewport: { ...NARROW_PHONE, height: 844 },
    before: (page) => page.route('**/*.js', doubleFontScale),
    after: (page) => page.evaluate(enlargeText),
  },
  'long-text': { viewport: NARROW_PHONE, before: (page) => page.route(API_REQUESTS, lengthenResponseText) },
  loading: { viewport: PHONE, hasNoData: true, before: (page) => page.route(API_REQUESTS, () => {}) },
  error: { viewport: PHONE, hasNoData: true, before: (page) => page.route(API_REQUESTS, failRequest) },
  empty: {
    viewport: PHONE,
    hasNoData: true,
    hasEmptyDatabase: true,
    before: (page) => page.addInitScript("localStorage.setItem('preview:camera', 'denied')"),
  },
};
