// Renders the PNG files in this directory from mark.svg. Run it with `node mobile/assets/renderIcons.js`.
import { Buffer } from 'node:buffer';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';

const mark = await readFile(path.join(import.meta.dirname, 'mark.svg'), 'utf8');

const createTile = (cornerRadius) => `<rect width="1024" height="1024" rx="${cornerRadius}" fill="#0B7A75"/>${mark}`;
const scaleContent = (content, scale) =>
  `<g transform="translate(512 512) scale(${scale}) translate(-512 -512)">${content}</g>`;

// Android crops the adaptive icon to a circle of 61% of its width, and the splash icon to one of 192 dp.
const IMAGES = [
  { fileName: 'icon.png', sizePx: 1024, content: createTile(0) },
  { fileName: 'adaptive-icon.png', sizePx: 1024, content: scaleContent(mark, 0.64) },
  { fileName: 'splash-icon.png', sizePx: 1024, content: scaleContent(createTile(230), 0.62) },
  { fileName: 'logo.png', sizePx: 256, content: createTile(230) },
];

for (const { fileName, sizePx, content } of IMAGES) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 1024 1024">${content}</svg>`;
  const outputPath = path.join(import.meta.dirname, fileName);
  await sharp(Buffer.from(svg)).resize(sizePx).toFile(outputPath);
}
