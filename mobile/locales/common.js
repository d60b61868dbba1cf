// Text that several screens share.
import { formatNumber, formatRecentTime } from '../utils/formatting.js';

const MINUTE_MS = 60_000;

export function formatCount(count, noun, pluralNoun = `${noun}s`) {
  return `${formatNumber(count)} ${count === 1 ? noun : pluralNoun}`;
}

export function formatShortList(names, maxCount) {
  const listedNames = names.slice(0, maxCount).join(', ');
  return names.length > maxCount ? `${listedNames} and ${formatNumber(names.length - maxCount)} more` : listedNames;
}

export function formatAge(time, currentTime) {
  const minutes = Math.floor((currentTime - Date.parse(time)) / MINUTE_MS);
  if (minutes < 1) return 'just now';
  if (minutes < 60) return `${minutes} min ago`;
  const hours = Math.floor(minutes / 60);
  return `${hours < 48 ? formatCount(hours, 'hour') : formatCount(Math.floor(hours / 24), 'day')} ago`;
}

export const commonText = {
  appName: 'Cellhaul',
  all: 'All',
  back: 'Back',
  goBack: 'Go back',
  cancel: 'Cancel',
  choose: 'Choose',
  close: 'Close',
  dismiss: 'Dismiss',
  done: 'Done',
  loading: 'Loading',
  moreActions: 'More actions',
  note: 'Note',
  reason: 'Reason',
  retry: 'Retry',
  save: 'Save',
  saving: 'Saving…',
  saved: 'Changes saved',
  search: 'Search',
  settings: 'Settings',
  checkFields: 'Correct the marked fields',
  clearSearch: 'Clear search',
  clearField: (label) => `Clear ${label.toLowerCase()}`,
  optionalLabel: (label) => `${label} (optional)`,
  offline: (updatedAt) => (updatedAt ? `Offline – last updated at ${formatRecentTime(updatedAt)}` : 'Offline'),
  offlineQueued: 'Offline – you can still save this',
  offlineUnavailable: 'Offline – saving this needs a signal',
  noMatches: { title: 'No matches', message: 'Check the spelling, or change the filters.' },
  noMatchesOffline: { title: 'No matches on this phone', message: 'There may be more when you have a signal.' },
  discardChanges: {
    title: 'Discard your changes?',
    message: "What you entered hasn't been saved.",
    confirmLabel: 'Discard',
  },
};

export const errorText = {
  needsConnection: 'No connection. This needs a signal.',
  notSaved: "Not saved. The phone's storage is full or can't be used. Free some space and try again.",
  unexpected: 'Something went wrong. Try again.',
  loadFailed: "This couldn't be loaded",
  notOnPhone: {
    title: 'Not stored on this phone',
    message: 'It needs a connection. Try again when you have a signal.',
  },
  notFound: { title: 'Nothing here', message: "This link doesn't lead anywhere in Cellhaul." },
  crash: { title: 'Something went wrong', message: 'Your saved work is safe on this phone.' },
  permissionDenied: {
    camera: 'Allow Cellhaul to use the camera in Settings.',
    location: 'Allow Cellhaul to use your location in Settings.',
  },
};

export const tabText = {
  index: 'Home',
  units: 'Units',
  scan: 'Scan',
  shipments: 'Shipments',
  sites: 'Sites',
  profile: 'Profile',
};
