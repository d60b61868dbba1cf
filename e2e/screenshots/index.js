// `npm run screenshots -- [--variants light,dark] [--scenes pattern]` captures the preview's screens for review.
import path from 'node:path';
import { parseArgs } from 'node:util';
import { DEMO_USERS } from '../../dev/demo/names.js';
import { OUTPUT_DIRECTORY } from '../support/expoExport.js';
import { startPreview } from '../support/preview.js';
import { listScenes } from './scenes.js';
import { VARIANTS } from './variants.js';

const SETTLING_TIME_MS = 400;
const SCREENSHOT_DIRECTORY = path.join(OUTPUT_DIRECTORY, 'screenshots');

const { values: options } = parseArgs({
  options: {
    variants: { type: 'string', default: Object.keys(VARIANTS).join() },
    scenes: { type: 'string', default: '' },
    scale: { type: 'string', default: '1' },
  },
});

/** Loads `scene` once, and captures it in each of `variants`. */
async function captureScene(preview, scene, variants) {
  const [{ viewport, before }] = variants;
  const email = DEMO_USERS[scene.login]?.email;
  const page = await preview.openPage({
    email,
    path: 'about:blank',
    viewport,
    deviceScaleFactor: Number(options.scale),
  });
  try {
    await before?.(page);
    await page.goto(scene.path);
    await page.getByRole('heading').last().waitFor({ state: 'attached' });
    await scene.prepare?.(page);
    await page.waitForTimeout(SETTLING_TIME_MS);

    for (const variant of variants) {
      await page.setViewportSize(variant.viewport);
      await page.emulateMedia({ colorScheme: variant.colorScheme ?? 'light' });
      await variant.after?.(page);
      await page.waitForTimeout(SETTLING_TIME_MS);
      await page.screenshot({ path: path.join(SCREENSHOT_DIRECTORY, variant.name, `${scene.name}.png`) });
    }
  } catch (error) {
    console.error(`Scene ${scene.name} failed in variant ${variants[0].name}: ${error.message}`);
    process.exitCode = 1;
  }
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await page.close();
}

const variants = Object.entries(VARIANTS)
  .filter(([name]) => options.variants.split(',').includes(name))
  .map(([name, variant]) => ({ name, ...variant }));
const variantGroups = [
  variants.filter(({ before }) => !before),
  ...variants.filter(({ before }) => before).map((variant) => [variant]),
];

const demoPreview = await startPreview({ hasDemoData: true });
const emptyPreview = await startPreview();
try {
  for (const { role, ...fields } of Object.values(DEMO_USERS)) await emptyPreview.server.createClient(role, fields);
  const allScenes = await listScenes(await demoPreview.server.signIn(DEMO_USERS.admin.email));
  const scenes = allScenes.filter(({ name }) => new RegExp(options.scenes).test(name));

  for (const group of variantGroups.filter(({ length }) => length > 0)) {
    const [{ hasNoData, hasEmptyDatabase }] = group;
    for (const scene of scenes.filter(({ prepare }) => !(hasNoData && prepare))) {
      await captureScene(hasEmptyDatabase ? emptyPreview : demoPreview, scene, group);
    }
  }
  console.log(`Screenshots are in ${SCREENSHOT_DIRECTORY}`);
} finally {
  await Promise.all([demoPreview.close(), emptyPreview.close()]);
}
