import { rm } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { loadExports } from '../browser/loadExports';
import type { DeviceState } from '../browser/openDevice';
import { runWithPreview } from '../browser/runWithPreview';
import type { PreviewBrowser } from '../browser/startPreviewBrowser';
import { getOutputPath } from '../projectPaths';
import { runCommand } from '../runCommand';
import { buildDemoData } from '../seed/buildDemoData';
import { writeSeedWithoutTriggers } from '../seed/writeSeed';
import { pingFunctions } from '../services/pingFunctions';
import { createRestorePoint } from './createRestorePoint';
import { prepareDeviceState } from './prepareDeviceState';
import { runScene, type Screenshot } from './runScene';
import type { Scene } from './Scene';
import { selectVariants, type Variant } from './variants';
import { writeContactSheets } from './writeContactSheets';

type AreaScene = { area: string; item: Scene };

function selectScenes(pattern: string): AreaScene[] {
  const scenes = loadExports<Scene>(path.join(__dirname, 'scenes'), 'Scenes.ts', 'scenes');
  const selectedScenes = scenes.filter(({ area, item }) => new RegExp(pattern).test(`${area}-${item.name}`));
  if (selectedScenes.length === 0) {
    throw new Error(`--only=${pattern} matches no scene`);
  }
  return selectedScenes;
}

async function captureScenes(
  preview: PreviewBrowser,
  scenes: AreaScene[],
  variants: Variant[],
): Promise<void> {
  const demo = await buildDemoData();
  await writeSeedWithoutTriggers(preview.addresses, demo);

  const statesByLogin = new Map<Scene['login'], DeviceState | null>();
  for (const login of new Set(scenes.map(({ item }) => item.login))) {
    if (login !== 'signedOut') {
      statesByLogin.set(login, await prepareDeviceState(preview, demo, login));
    }
  }
  const restoreDatabase = await createRestorePoint();

  const screenshots: Screenshot[] = [];
  function onScreenshot(screenshot: Screenshot): void {
    screenshots.push(screenshot);
  }
  let passedCount = 0;
  for (const { area, item: scene } of scenes) {
    const state = statesByLogin.get(scene.login);
    if (state !== null && (await runScene({ area, scene, preview, demo, state, variants, onScreenshot }))) {
      passedCount += 1;
    }
    // Calls that the scene left in the emulator's queue must finish before their effects can be undone.
    await pingFunctions(preview.addresses);
    await restoreDatabase();
  }

  console.log(['Contact sheets:', ...(await writeContactSheets(screenshots))].join('\n  '));
  if (passedCount < scenes.length) {
    throw new Error(`${scenes.length - passedCount} of ${scenes.length} scenes failed`);
  }
}

runCommand(async () => {
  const { values } = parseArgs({
    options: {
      only: { type: 'string', default: '' },
      variant: { type: 'string' },
      scale: { type: 'string', default: '1' },
    },
  });
  if (!['1', '2', '3'].includes(values.scale)) {
    throw new Error(`--scale=${values.scale} is not 1, 2 or 3`);
  }
  const scenes = selectScenes(values.only);
  const variants = selectVariants(values.variant);
  for (const directory of ['failures', 'sheets']) {
    await rm(getOutputPath('screenshots', directory), { recursive: true, force: true });
  }
  await runWithPreview(
    { minify: false, deviceScaleFactor: Number(values.scale), reducedMotion: 'reduce' },
    preview => captureScenes(preview, scenes, variants),
  );
});
