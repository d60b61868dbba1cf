// Renders the demo photos from SVG to JPEG.
import { inspectPhoto } from '@cellhaul/server/files/inspection.js';
import sharp from 'sharp';
import * as closeUps from './closeUps.js';
import * as labels from './labels.js';
import { drawDocument } from './shapes.js';
import * as site from './site.js';

// Every unit has its own nameplate, and shares these.
const SHARED_SCENES = {
  placard: labels.drawPlacard,
  indicators: labels.drawIndicators,
  controlPanel: labels.drawControlPanel,
  deliveredContainer: site.drawDeliveredContainer,
  plinth: site.drawPlinth,
  installedContainer: site.drawInstalledContainer,
  anchorBolts: closeUps.drawAnchorBolts,
  earthBond: closeUps.drawEarthBond,
  dcTerminals: closeUps.drawDcTerminals,
  acTerminals: closeUps.drawAcTerminals,
  scratchedPaint: closeUps.drawScratchedPaint,
  damagedCable: closeUps.drawDamagedCable,
  coolantLeak: closeUps.drawCoolantLeak,
};

async function renderScene(name, scene) {
  const svgBytes = Buffer.from(drawDocument(scene));
  return inspectPhoto({ name, bytes: await sharp(svgBytes).jpeg({ quality: 85 }).toBuffer() });
}

/** Returns `getPhoto(sceneName, unit)`, which returns an inspected file. */
export async function renderPhotos(units) {
  const nameplateScenes = units.map((unit) => [unit.serial, () => labels.drawNameplate(unit)]);
  const entries = [...Object.entries(SHARED_SCENES), ...nameplateScenes].map(async ([name, drawScene]) => [
    name,
    await renderScene(name, await drawScene()),
  ]);
  const filesByName = new Map(await Promise.all(entries));
  return (sceneName, unit) => filesByName.get(sceneName === 'nameplate' ? unit.serial : sceneName);
}
