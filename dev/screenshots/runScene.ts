import { openDevice, type DeviceState } from '../browser/openDevice';
import type { PreviewDevice } from '../browser/PreviewDevice';
import type { PreviewBrowser } from '../browser/startPreviewBrowser';
import { getOutputPath } from '../projectPaths';
import { cloneDemoData, type DemoData } from '../seed/buildDemoData';
import { writeSeed } from '../seed/writeSeed';
import { auditControls } from './auditControls';
import { removeSavedRecords } from './prepareDeviceState';
import { reportFailure } from './reportFailure';
import type { Scene } from './Scene';
import { DEFAULT_VARIANT, type Variant } from './variants';

const VARIANT_QUIET_MS = 120;

export interface Screenshot {
  area: string;
  name: string;
  variant: Variant;
  path: string;
}

interface SceneRun {
  area: string;
  scene: Scene;
  preview: PreviewBrowser;
  demo: DemoData;
  state: DeviceState | undefined;
  variants: Variant[];
  onScreenshot(screenshot: Screenshot): void;
}

async function applyVariant(device: PreviewDevice, { colorScheme, viewport }: Variant): Promise<void> {
  await device.page.setViewportSize(viewport);
  await device.page.emulateMedia({ colorScheme });
  await device.waitUntilStable(VARIANT_QUIET_MS);
}

async function captureVariants(device: PreviewDevice, name: string, run: SceneRun): Promise<void> {
  await device.waitUntilStable();
  for (const variant of run.variants) {
    const path = getOutputPath('screenshots', variant.name, `${name}.png`);
    await applyVariant(device, variant);
    await device.page.screenshot({ path });
    run.onScreenshot({ area: run.area, name, variant, path });
  }
  await applyVariant(device, DEFAULT_VARIANT);
}

/** Resolves whether the scene ran to its end without an uncaught error or an inaccessible control. */
export async function runScene(run: SceneRun): Promise<boolean> {
  const { scene, state } = run;
  const sceneId = `${run.area}-${scene.name}`;
  const demo = cloneDemoData(run.demo);
  const device = await openDevice(run.preview, {
    state: state && scene.firstLoad ? removeSavedRecords(state, demo) : state,
    settings: { isOffline: scene.firstLoad === 'offline', ...scene.settings },
  });
  const auditErrors = new Set<string>();
  const auditWarnings = new Set<string>();
  async function captureAndAudit(captureName?: string): Promise<void> {
    await captureVariants(device, captureName ? `${sceneId}-${captureName}` : sceneId, run);
    const { errors, warnings } = await auditControls(device.page);
    errors.forEach(error => auditErrors.add(error));
    warnings.forEach(warning => auditWarnings.add(warning));
  }

  try {
    if (scene.changeData) {
      await scene.changeData(demo);
      await writeSeed(demo, run.demo);
    }
    if (scene.firstLoad === 'held') {
      await device.holdRequests('firestore');
    }
    await device.launchApp();
    await scene.run({ device, demo, capture: captureAndAudit });
    auditWarnings.forEach(warning => console.warn(`warning ${sceneId}: ${warning}`));
    if (device.uncaughtErrors.length > 0) {
      throw device.uncaughtErrors[0];
    }
    if (auditErrors.size > 0) {
      throw new Error(['Inaccessible controls:', ...auditErrors].join('\n  '));
    }
    console.log(`ok ${sceneId}`);
    return true;
  } catch (error) {
    await reportFailure(device, sceneId, error);
    return false;
  } finally {
    await device.page.close();
  }
}
