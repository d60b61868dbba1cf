// Navigation that also works on a screen that a deep link opened.
import { router } from 'expo-router';

export function navigateBack() {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** `params` are the list's initial filters, with the `siteName` or `engineerName` that its chips show. */
export function openUnitList(params) {
  router.navigate({ pathname: '/units/filtered', params });
}
