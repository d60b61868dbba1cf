// Detects codes that label no product: network credentials, contacts, events, messages and home pages.

const UNRELATED_PATTERNS = [
  /^(?:wifi|mecard|bizcard|matmsg|mailto|smsto|sms|mmsto|otpauth|bitcoin):\S/i,
  /^begin:(?:vcard|vcalendar|vevent)/i,
  /^tel:[\d\s+().-]+$/i,
  /^geo:-?[\d.]+,-?[\d.]+/i,
  /^www\.[a-z\d.-]+\/?$/i,
];

// The root path, with an optional language and index file: "/", "/en-gb/", "/de/index.html".
const HOME_PATH_PATTERN = /^(?:\/[a-z]{2}(?:[-_][A-Za-z]{2})?)?(?:\/index\.(?:html?|php)|\/)?$/;
const HOME_PARAMETER_PATTERN = /^(?:utm_\w+|lang|locale)$/i;

function isHomePage(url) {
  const hasOnlyHomeParameters = [...url.searchParams.keys()].every((key) => HOME_PARAMETER_PATTERN.test(key));
  return HOME_PATH_PATTERN.test(url.pathname) && hasOnlyHomeParameters && url.hash === '';
}

export function isUnrelatedCode({ text, url }) {
  return url ? isHomePage(url) : UNRELATED_PATTERNS.some((pattern) => pattern.test(text));
}
