// `npm run screenshots -- [--variants light,dark] [--scenes pattern]` captures the preview's screens for review.
import path from 'node:path';
import { parseArgs } from 'node:util';
import { DEMO_USERS } from '../../dev/demo/names.js';
import { OUTPUT_DIRECTORY } from '../support/expoExport.js';
import { startPreview } from '../support/preview.js';
import { listScenes } from './scenes.js';
import { VARIANTS } from './variants.js';

const SETTLING_TIME_MS = 900;
const ACTION_TIMEOUT_MS = 15_000;

const { values: options } = parseArgs({
  options: {
    variants: { type: 'string', default: Object.keys(VARIANTS).join() },
    scenes: { type: 'string', default: '' },
    scale: { type: 'string', default: '1' },
  },
});

async function captureScene(preview, scene, variantName) {
  const { viewport, colorScheme = 'light', before, after } = VARIANTS[variantName];
  const email = DEMO_USERS[scene.login]?.email;
  const page = await preview.openPage({
    email,
    path: 'about:blank',
    viewport,
    colorScheme,
    deviceScaleFactor: Number(options.scale),
  });
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);

  await before?.(page);
  await page.goto(scene.path);
  await page.getByRole('heading').last().waitFor({ state: 'attached' });
  await scene.prepare?.(page);
  await page.waitForTimeout(SETTLING_TIME_MS);
  if (after) await after(page).then(() => page.waitForTimeout(SETTLING_TIME_MS / 2));
  await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, 'screenshots', variantName, `${scene.name}.png`) });
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await page.close();
}

const demoPreview = await startPreview({ hasDemoData: true });
const emptyPreview = await startPreview();
try {
  for (const { role, ...fields } of Object.values(DEMO_USERS)) await emptyPreview.server.createClient(role, fields);
  const allScenes = await listScenes(await demoPreview.server.signIn(DEMO_USERS.admin.email));
  const scenes = allScenes.filter(({ name }) => new RegExp(options.scenes).test(name));

  for (const variantName of options.variants.split(',')) {
    const { hasNoData, hasEmptyDatabase } = VARIANTS[variantName];
    for (const scene of scenes.filter(({ prepare }) => !(hasNoData && prepare))) {
      await captureScene(hasEmptyDatabase ? emptyPreview : demoPreview, scene, variantName).catch((error) => {
        console.error(`Scene ${scene.name} failed in variant ${variantName}: ${error.message}`);
        process.exitCode = 1;
      });
    }
    console.log(`Captured ${path.join(OUTPUT_DIRECTORY, 'screenshots', variantName)}`);
  }
} finally {
  await Promise.all([demoPreview.close(), emptyPreview.close()]);
}
