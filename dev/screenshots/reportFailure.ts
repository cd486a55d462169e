import { writeFile } from 'node:fs/promises';
import { stripVTControlCharacters } from 'node:util';
import type { PreviewDevice } from '../browser/PreviewDevice';
import { getOutputPath } from '../projectPaths';

const MAX_PRINTED_LENGTH = 600;

/** Prints the error, and saves the screen, its accessibility tree and the page's errors. */
export async function reportFailure(device: PreviewDevice, sceneId: string, error: unknown): Promise<void> {
  const pathPrefix = getOutputPath('screenshots', 'failures', sceneId);
  const stack = stripVTControlCharacters(error instanceof Error ? String(error.stack) : String(error));
  const pageErrors = [...device.uncaughtErrors.map(pageError => pageError.stack), ...device.consoleErrors];

  await device.page.screenshot({ path: `${pathPrefix}.png` });
  const accessibilityTree = await device.page.locator('body').ariaSnapshot();
  await writeFile(`${pathPrefix}.txt`, [accessibilityTree, ...new Set(pageErrors), stack].join('\n\n'));

  const sceneLine = stack.match(/\w+Scenes\.ts:\d+/)?.[0] ?? 'set-up';
  console.error(`FAILED ${sceneId} at ${sceneLine}: ${stack.slice(0, MAX_PRINTED_LENGTH)}`);
  console.error(`  See ${pathPrefix}.png and .txt`);
}
