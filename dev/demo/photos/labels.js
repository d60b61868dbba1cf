// Scenes that show a unit's labels and displays.
import QRCode from 'qrcode';
import { drawBackground, drawLabel, drawRepeated, drawWall } from './shapes.js';

/** The QR code holds the serial, so scanning the photo opens the unit. */
export async function drawNameplate({ serial, model, capacityKwh, powerKw, chemistry, manufactureDate }) {
  const qrCode = await QRCode.toString(serial, { type: 'svg', margin: 2, width: 220 });
  const rows = [
    ['Energy', `${capacityKwh.toLocaleString('en')} kWh`],
    ['Power', `${powerKw.toLocaleString('en')} kW`],
    ['Chemistry', chemistry],
    ['Made', manufactureDate],
  ].map(
    ([label, value], index) => `<text x="112" y="${338 + index * 42}" font-size="25" fill="#3b444b">${label}</text>
      <text x="256" y="${338 + index * 42}" font-size="25" font-weight="bold">${value}</text>`,
  );
  const drawRivet = (index) =>
    `<circle cx="${index % 2 ? 708 : 92}" cy="${index < 2 ? 112 : 490}" r="9" fill="#c9cfd3" stroke="#5b646b"/>`;
  return `${drawWall()}<g transform="rotate(-1.5 400 300)">
    <rect x="76" y="99" width="660" height="424" rx="16" fill-opacity=".25"/>
    <rect x="70" y="90" width="660" height="424" rx="16" fill="url(#steel)" stroke="#6d767d" stroke-width="2"/>
    <path d="M70 200V106Q70 90 86 90H714Q730 90 730 106V200Z" fill="#1f3a5c"/>
    ${drawLabel(model, { x: 400, y: 165, size: 56, color: '#fff' })}
    <text x="110" y="280" font-size="60" font-weight="bold">${serial}</text>${rows.join('')}
    <g transform="translate(470 240)">${qrCode}</g>${drawRepeated(4, drawRivet)}</g>`;
}

export function drawPlacard() {
  const drawStripe = (index) => `<rect x="${232 + index * 52}" y="50" width="26" height="190"/>`;
  return `${drawWall()}
    <path d="M406 38 616 248 406 458 196 248Z" fill-opacity=".22"/>
    <path d="M400 30 610 240 400 450 190 240Z" fill="#fff"/>
    <clipPath id="diamond"><path d="M400 50 590 240H210Z"/></clipPath>
    <g clip-path="url(#diamond)">${drawRepeated(7, drawStripe)}</g>
    <path d="M400 50 590 240 400 430 210 240ZM376 388H424" fill="none" stroke="#15191c" stroke-width="5"/>
    ${drawLabel('9', { x: 400, y: 374, size: 110 })}
    <rect x="240" y="468" width="320" height="100" fill="#f58220" stroke="#15191c" stroke-width="8"/>
    ${drawLabel('3536', { x: 400, y: 548, size: 84 })}`;
}

function drawIndicator({ x, title, color }) {
  return `<rect x="${x + 7}" y="129" width="280" height="350" rx="20" fill-opacity=".22"/>
    <rect x="${x}" y="120" width="280" height="350" rx="20" fill="${color}"/>
    ${drawLabel(title, { x: x + 140, y: 196, size: 56 })}
    <circle cx="${x + 140}" cy="305" r="76" fill="#23282c"/><circle cx="${x + 140}" cy="305" r="56" fill="#fff"/>
    ${drawLabel('RED IF TRIPPED', { x: x + 140, y: 432, size: 25 })}`;
}

export function drawIndicators() {
  return `${drawWall()}${drawIndicator({ x: 95, title: 'SHOCK', color: '#ffd21f' })}
    ${drawIndicator({ x: 425, title: 'TILT', color: '#5cc4ee' })}`;
}

export function drawControlPanel() {
  const rows = ['Battery', 'Converter', 'Cooling', 'Fire system'].map(
    (name, index) => `<g transform="translate(0 ${282 + index * 52})" font-size="28">
      <circle cx="135" cy="-10" r="11" fill="#3ddc84"/><text x="165" fill="#dfe9f2">${name}</text>
      <text x="525" text-anchor="end" font-weight="bold" fill="#3ddc84">OK</text></g>`,
  );
  return `${drawBackground('paint')}
    <rect x="55" y="80" width="540" height="440" rx="24" fill="#1b1f23"/>
    <rect x="85" y="110" width="480" height="380" fill="#0f2a43"/>
    <rect x="85" y="110" width="480" height="110" fill="#178a4c"/>
    ${drawLabel('RUNNING', { x: 325, y: 187, size: 62, color: '#fff' })}${rows.join('')}
    <circle cx="695" cy="170" r="44" fill="url(#steel)"/><circle cx="695" cy="170" r="32" fill="#2fd673"/>
    <circle cx="695" cy="390" r="76" fill="#ffd21f"/><circle cx="699" cy="397" r="50" fill-opacity=".3"/>
    <circle cx="695" cy="390" r="50" fill="#d81f26"/>`;
}
