// Validates the server address, both at build time and when the app starts.

const EXAMPLE = 'such as https://cellhaul.example.com';

/** Returns `value`, the EXPO_PUBLIC_API_URL setting, without a trailing slash. Throws when it is not usable. */
export function parseApiUrl(value, { allowsHttp = false } = {}) {
  const text = value?.trim();
  if (!text) throw new Error(`EXPO_PUBLIC_API_URL is not set. Set it to the server's URL, ${EXAMPLE}`);
  if (!/^https?:\/\//i.test(text) || !URL.canParse(text)) {
    throw new Error(`EXPO_PUBLIC_API_URL must be an absolute URL, ${EXAMPLE}: ${text}`);
  }

  const url = new URL(text);
  if (url.username || url.password || url.search || url.hash) {
    throw new Error('EXPO_PUBLIC_API_URL must not contain credentials, a query or a fragment');
  }
  if (url.protocol === 'http:' && !allowsHttp) {
    throw new Error(`EXPO_PUBLIC_API_URL must use https:// in a release build: ${text}`);
  }
  return `${url.origin}${url.pathname}`.replace(/\/+$/, '');
}
