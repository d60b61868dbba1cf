// Close-up scenes of fixings, terminals and defects.
import { drawBackground, drawBolt, drawGround, drawLabel, drawRepeated, drawWall, drawWarningSign } from './shapes.js';

function drawEnclosureBase(groundTop) {
  return `${drawWall()}${drawGround('concrete', groundTop)}
    <rect y="${groundTop - 60}" width="800" height="60" fill="url(#cabinet)"/>
    <rect y="${groundTop}" width="800" height="16" fill-opacity=".2"/>`;
}

export function drawAnchorBolts() {
  return `${drawEnclosureBase(210)}
    <rect x="120" y="204" width="580" height="310" rx="16" fill-opacity=".25"/>
    <rect x="110" y="190" width="580" height="310" rx="16" fill="#6f7b85" stroke="#4a545c" stroke-width="4"/>
    <path d="M386 170H414L408 470H392Z" fill="url(#steel)"/>
    ${drawBolt({ x: 248, y: 350, radius: 96, angle: 38 })}${drawBolt({ x: 552, y: 350, radius: 96, angle: -50 })}`;
}

export function drawEarthBond() {
  const cablePath = 'M300 330C300 500 480 520 820 500';
  return `${drawEnclosureBase(440)}
    <g fill="none" stroke-width="52"><path d="${cablePath}" stroke="#000" stroke-opacity=".2" transform="translate(8 14)"/>
      <path d="${cablePath}" stroke="#1f9a48"/><path d="${cablePath}" stroke="#ffd91f" stroke-width="20"/></g>
    <rect x="266" y="200" width="68" height="140" rx="10" fill="url(#copper)"/>
    <circle cx="300" cy="170" r="88" fill="url(#copper)"/>${drawBolt({ x: 300, y: 170, radius: 64 })}
    <circle cx="560" cy="180" r="90" fill="#ffd21f" stroke="#15191c" stroke-width="8"/>
    <path d="M560 120V185M505 185H615M524 209H596M544 233H576" stroke="#15191c" stroke-width="11"/>`;
}

function drawTerminal({ x, label, color, cableGradientId }) {
  return `<rect x="${x - 62}" width="124" height="290" fill="url(#copper)"/>
    <rect x="${x - 44}" y="380" width="88" height="220" fill="url(#${cableGradientId})"/>
    <rect x="${x - 48}" y="120" width="96" height="250" rx="30" fill="url(#steel)"/>
    <rect x="${x - 54}" y="340" width="108" height="140" rx="10" fill="${color}"/>
    ${drawBolt({ x, y: 195, radius: 46, angle: x % 110 })}${drawLabel(label, { x, y: 432, size: 64, color: '#fff' })}`;
}

function drawTerminalBay(terminals, cableGradientId) {
  return `${drawBackground('cabinet')}<rect y="40" width="800" height="56" fill="#8a2f26"/>
    ${terminals.map((terminal) => drawTerminal({ ...terminal, cableGradientId })).join('')}
    <rect y="530" width="800" height="30" fill="url(#steel)"/>`;
}

export function drawDcTerminals() {
  const terminals = [
    { x: 220, label: '+', color: '#d3262c' },
    { x: 580, label: '−', color: '#101214' },
  ];
  return drawTerminalBay(terminals, 'orangeCable') + drawWarningSign({ x: 400, y: 290, scale: 1.3 });
}

export function drawAcTerminals() {
  const terminals = [
    { x: 190, label: 'L1', color: '#7a4521' },
    { x: 400, label: 'L2', color: '#101214' },
    { x: 610, label: 'L3', color: '#7b838a' },
  ];
  return drawTerminalBay(terminals, 'cable');
}

export function drawScratchedPaint() {
  const drawTick = (index) => `<path d="M${index * 20 + 10} 450v${index % 5 ? 20 : 38}"/>`;
  return `${drawWall()}<g fill="none" stroke="#8a4a32" stroke-linecap="round">
      <path d="M170 190Q380 230 640 340" stroke-width="15"/><path d="M220 240Q400 275 570 352" stroke-width="7"/>
      <path d="M290 180Q430 210 590 278" stroke="#6d767d" stroke-width="4"/></g>
    <rect y="450" width="800" height="70" fill="#ffd21f"/><g stroke="#15191c" stroke-width="3">${drawRepeated(40, drawTick)}</g>`;
}

export function drawDamagedCable() {
  const drawCable = (index) => `<rect x="${125 + index * 200}" width="150" height="600" fill="url(#orangeCable)"/>`;
  const drawStrand = (index) => `<path d="M${372 + index * 14} ${292 - index * 9}v52"/>`;
  return `${drawBackground('cabinet')}${drawRepeated(3, drawCable)}
    <path d="M335 370 358 285 405 245 466 222 448 305 396 350Z" fill="#1b1008"/>
    <g stroke="#eba873" stroke-width="8">${drawRepeated(5, drawStrand)}</g>
    <rect y="440" width="800" height="160" fill="url(#steel)"/><rect y="428" width="800" height="12" fill-opacity=".4"/>`;
}

export function drawCoolantLeak() {
  const drawDrop = (index) =>
    `<path d="M430 ${295 + index * 92}q-38 58 0 64q38-6 0-64" fill="#ff5fa2" stroke="#ffc2dc" stroke-width="3"/>`;
  return `${drawBackground('cabinet')}<rect y="480" width="800" height="120" fill="#79838b"/>
    <rect y="150" width="800" height="110" fill="#1d64b5"/><rect y="168" width="800" height="18" fill="#6aa6e8"/>
    <rect x="270" y="138" width="260" height="134" rx="10" fill="url(#steel)"/>
    <rect x="350" y="118" width="100" height="174" rx="8" fill="url(#steel)" stroke="#5b646b" stroke-width="4"/>
    <path d="M350 170H450M350 240H450" stroke="#5b646b" stroke-width="4"/>${drawRepeated(2, drawDrop)}
    <ellipse cx="430" cy="535" rx="190" ry="34" fill="#ff5fa2" fill-opacity=".85"/>`;
}
