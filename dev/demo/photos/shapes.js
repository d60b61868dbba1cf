// SVG elements that several demo photos share. Every scene is 800 by 600.

function drawGradient(id, colors, direction = 'x2="0" y2="1"') {
  const stops = colors.map((color, index) => `<stop offset="${index / (colors.length - 1)}" stop-color="${color}"/>`);
  return `<linearGradient id="${id}" ${direction}>${stops.join('')}</linearGradient>`;
}

const HORIZONTAL = 'x2="1" y2="0"';
const DIAGONAL = 'x2="1" y2="1"';

const DEFINITIONS = [
  drawGradient('sky', ['#6fa5d6', '#dcebf4']),
  drawGradient('gravel', ['#aaa497', '#7d776b']),
  drawGradient('concrete', ['#cfccc3', '#a5a299']),
  drawGradient('paint', ['#f3f5f4', '#c5cdcf'], DIAGONAL),
  drawGradient('steel', ['#eef1f3', '#b3bbc1', '#dfe3e6', '#98a1a8'], DIAGONAL),
  drawGradient('cabinet', ['#454d55', '#1f2429']),
  drawGradient('copper', ['#9c5426', '#eba873', '#a85c2b'], HORIZONTAL),
  drawGradient('cable', ['#0b0c0d', '#44484c', '#0b0c0d'], HORIZONTAL),
  drawGradient('orangeCable', ['#a8430a', '#ff9440', '#a8430a'], HORIZONTAL),
].join('');

export function drawDocument(scene) {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="800" height="600" font-family="Helvetica, Arial, sans-serif">
    <defs>${DEFINITIONS}</defs>${scene}</svg>`;
}

export function drawRepeated(count, drawElement) {
  return Array.from({ length: count }, (_, index) => drawElement(index)).join('');
}

export function drawBackground(gradientId) {
  return `<rect width="800" height="600" fill="url(#${gradientId})"/>`;
}

/** Draws bold text that is centred on `x`. */
export function drawLabel(text, { x, y, size, color = '#15191c' }) {
  return `<text x="${x}" y="${y}" font-size="${size}" font-weight="bold" text-anchor="middle" fill="${color}">${text}</text>`;
}

/** Draws a speckled surface from `top` to the bottom edge. */
export function drawGround(gradientId, top) {
  const height = 600 - top;
  const speckles = drawRepeated(420, (index) => {
    const x = (index * index * 37 + index * 11) % 797;
    const y = top + 4 + (((index * index * 53 + index * 197) % 991) / 991) * height;
    return `<circle cx="${x}" cy="${y}" r="${1 + (index % 3)}" fill="${index % 2 ? '#fff' : '#000'}" fill-opacity=".13"/>`;
  });
  return `<rect y="${top}" width="800" height="${height}" fill="url(#${gradientId})"/>${speckles}`;
}

/** Draws a nut on its washer, with a torque mark across both. */
export function drawBolt({ x, y, radius, angle = 20 }) {
  return `<circle cx="${x + radius * 0.08}" cy="${y + radius * 0.12}" r="${radius}" fill-opacity=".3"/>
    <g transform="translate(${x} ${y}) rotate(${angle}) scale(${radius / 100})" stroke="#5b646b" stroke-width="3">
      <circle r="100" fill="url(#steel)"/>
      <path d="M76 0 38 66H-38L-76 0-38-66H38Z" fill="url(#steel)" stroke-width="5"/>
      <circle r="38" fill="#8d969d"/><circle r="27" fill="#c9cfd3"/>
      <path d="M4 0H118" stroke="#e3262d" stroke-width="15" stroke-linecap="round"/>
    </g>`;
}

/** Draws the painted, ribbed wall of an enclosure. */
export function drawWall() {
  const drawRib = (index) => `<rect x="${index * 130 + 20}" width="16" height="600" fill-opacity=".09"/>
    <rect x="${index * 130 + 84}" width="12" height="600" fill="#fff" fill-opacity=".55"/>`;
  return drawBackground('paint') + drawRepeated(7, drawRib);
}

export function drawWarningSign({ x, y, scale }) {
  return `<g transform="translate(${x} ${y}) scale(${scale})">
    <path d="M0-50 55 45H-55Z" fill="#ffd21f" stroke="#15191c" stroke-width="7" stroke-linejoin="round"/>
    <path d="M5-22-13 13H-1L-6 37 14 3H2Z" fill="#15191c"/></g>`;
}
