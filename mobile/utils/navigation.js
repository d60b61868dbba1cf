// Navigation that also works on a screen that a deep link opened.
import { router } from 'expo-router';

export function navigateBack() {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** `params` are the list's initial filters, with the `siteName` or `engineerName` that its chips show. */
export function openUnitList(params) {
  router.push({ pathname: '/units/filtered', params });
}

/** expo-router percent-decodes a parameter more than once, which would alter a scanned URL. The result has no "%". */
export function encodeRouteText(text) {
  return JSON.stringify(text).replaceAll('%', '\\u0025');
}

export function decodeRouteText(parameter) {
  return JSON.parse(parameter);
}
