// Outdoor scenes: the plinth and the container.
import { drawBackground, drawGround, drawRepeated, drawWarningSign } from './shapes.js';

function drawLandscape() {
  const drawFencePost = (index) => `<path d="M${index * 50 + 10} 275V345"/>`;
  return `${drawBackground('sky')}
    <g fill="#fff" fill-opacity=".6">
      <ellipse cx="150" cy="80" rx="110" ry="20"/><ellipse cx="200" cy="62" rx="60" ry="20"/>
      <ellipse cx="640" cy="100" rx="120" ry="16"/>
    </g>
    <path d="M0 280Q160 215 360 270T800 240V350H0Z" fill="#86a67c"/>
    <path d="M0 310Q300 270 520 305T800 295V350H0Z" fill="#5f8a4e"/>
    ${drawGround('gravel', 340)}
    <g stroke="#39503f" stroke-width="2">${drawRepeated(16, drawFencePost)}<path d="M0 282H800M0 310H800"/></g>`;
}

function drawSlab() {
  return `<path d="M30 480 590 540 790 462 560 430Z" fill-opacity=".25"/>
    <path d="M40 440 300 385 760 420 580 490Z" fill="#dcd9d0"/>
    <path d="M40 440 580 490V526L40 470Z" fill="#b4b1a7"/><path d="M580 490 760 420V450L580 526Z" fill="#94918a"/>`;
}

function drawContainer() {
  const drawDoor = (index) => `<g transform="translate(${84 + index * 97} 0)">
    <rect y="195" width="90" height="218" fill="#fff" fill-opacity=".3" stroke="#8b969b" stroke-width="2"/>
    <rect x="76" y="295" width="6" height="36" fill="#39424a"/>${drawWarningSign({ x: 42, y: 270, scale: 0.26 })}
    <path d="M16 378H74M16 387H74M16 396H74" stroke="#8b969b" stroke-width="3"/></g>`;
  const drawFan = (index) => `<ellipse cx="${615 + index * 68}" cy="${283 - index * 23}" rx="26" ry="42"
    fill="#39424a" stroke="#dfe4e6" stroke-width="4"/>`;
  return `<path d="M70 160 240 128 725 150 575 204Z" fill="#fafbfb"/>
    <path d="M575 204 725 150V420L575 478Z" fill="#a9b4b8"/>${drawRepeated(2, drawFan)}
    <g transform="skewY(5)"><rect x="70" y="154" width="505" height="274" fill="url(#paint)"/>
      <rect x="70" y="164" width="505" height="22" fill="#1f3a5c"/>${drawRepeated(5, drawDoor)}
      <rect x="70" y="418" width="505" height="11" fill="#39424a"/></g>`;
}

export function drawPlinth() {
  const drawDuct = (index) => `<g transform="translate(${270 + index * 62} ${392 + index * 5})">
    <path d="M0 0V42Q18 54 36 42V0Z" fill="url(#orangeCable)"/>
    <ellipse cx="18" rx="17" ry="7" fill="#2a1608" stroke="#ff9440" stroke-width="3"/></g>`;
  return drawLandscape() + drawSlab() + drawRepeated(4, drawDuct);
}

export function drawInstalledContainer() {
  return drawLandscape() + drawSlab() + drawContainer();
}

export function drawDeliveredContainer() {
  const drawWheel = (index) =>
    `<circle cx="${330 + index * 88}" cy="474" r="27" fill="#b3bbc1" stroke="#1b1f23" stroke-width="24"/>`;
  return `${drawLandscape()}<path d="M0 505 590 570 790 480 0 450Z" fill-opacity=".28"/>
    <path d="M0 429 300 390 750 420 590 481Z" fill="#5a2320"/><path d="M590 481 750 420V446L590 511Z" fill="#8c1f1c"/>
    <g transform="skewY(5)"><rect y="429" width="590" height="30" fill="#c22f2a"/>${drawRepeated(3, drawWheel)}</g>
    ${drawContainer()}`;
}
