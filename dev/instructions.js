// The text that `npm run dev` prints once everything is running.
import QRCode from 'qrcode';
import { ACCEPTANCE_RECORDS, DEMO_USERS } from './demo/names.js';
import { isLoopbackOnly } from './network.js';

function formatLogins() {
  const rows = Object.values(DEMO_USERS).map(({ email, name }) => `  ${email.padEnd(28)}${name}`);
  return ['Test logins (each sign-in code is printed here)', ...rows].join('\n');
}

function formatAcceptanceChecks() {
  const records = ACCEPTANCE_RECORDS;
  const checks = [
    ['Register a unit', 'warehouse', `Register ${records.unregisteredSerial} by hand`],
    ['Duplicate serial', 'warehouse', `Register ${records.unregisteredSerial} again`],
    ['Scan a known code', 'engineer', `Scan ${records.assignedSerial} (the preview simulates a scan)`],
    ['Camera denied', 'engineer', "Deny the camera (preview: localStorage['preview:camera'] = 'denied'), open Scan"],
    ['Checklist gate', 'engineer', `Advance ${records.missingPhotoSerial}, which lacks one photo`],
    ['Engineer scope', 'engineer', `Search for ${records.assignedSerial}, then for ${records.otherEngineerSerial}`],
    ['Shipment moves units', 'operations', `Set ${records.plannedShipmentReference} to In transit`],
    ['Offline checkpoint', 'operations', `Open ${records.trackedShipmentReference}, go offline, add a checkpoint`],
    ['Handover blocked', 'manager', `Generate the handover of ${records.pendingCertificateSerial}`],
    ['Handover generated', 'manager', `Verify the certificate of ${records.pendingCertificateSerial}, generate again`],
    ['Deactivated user', 'admin', `Deactivate ${DEMO_USERS.engineer2.name}, signed in on another device or window`],
  ];
  const rows = checks.map(
    ([title, login, action], index) =>
      `${String(index + 1).padStart(4)}. ${title.padEnd(22)}${`${login}@`.padEnd(13)}${action}`,
  );
  return ['Things to try', ...rows].join('\n');
}

async function formatPhoneAddress(settings, isSignedIn) {
  const url = `exp://${settings.LAN_ADDRESS}:${settings.EXPO_PORT}`;
  if (isLoopbackOnly(settings)) return `Expo Go          ${url} (for a phone, join a network or set LAN_ADDRESS)`;

  const lines = [
    await QRCode.toString(url, { type: 'terminal', small: true }),
    `Expo Go          ${url} (scan it with a phone on the same network; LAN_ADDRESS overrides the address)`,
  ];
  if (!isSignedIn) {
    lines.push(
      '                 An iPhone needs one Expo account in Expo Go and here: run `npx expo login` and restart',
    );
  }
  return lines.join('\n');
}

export async function formatInstructions({ settings, hasDemoData, isSignedIn }) {
  const dataSections = hasDemoData
    ? [formatAcceptanceChecks(), formatLogins()]
    : ['The database already held data, so it has no demo data or test logins. Each sign-in code is printed here.'];
  const addresses = [
    await formatPhoneAddress(settings, isSignedIn),
    `Browser preview  http://localhost:${settings.PREVIEW_PORT}`,
    `API              http://${settings.LAN_ADDRESS}:${settings.PORT}`,
  ];
  return `\n${[...dataSections, addresses.join('\n'), 'Cellhaul is running. Ctrl-C stops it.'].join('\n\n')}\n`;
}
