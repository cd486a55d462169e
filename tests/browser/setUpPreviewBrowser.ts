import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { startPreviewBrowser, type PreviewBrowser } from '../../dev/browser/startPreviewBrowser';
import { getTestAddresses } from '../support/environment';

const COLD_BUILD_TIMEOUT_MS = 600_000;

/** Metro runs in a process of its own, outside Jest's module system and without its NODE_ENV. */
async function buildBundle() {
  const nodeArguments = ['--import', 'tsx', require.resolve('./printPreviewBundle')];
  const { stdout } = await promisify(execFile)(process.execPath, nodeArguments, {
    env: { ...process.env, NODE_ENV: undefined, JEST_WORKER_ID: undefined },
    maxBuffer: Infinity,
  });
  return stdout;
}

/** Starts Chromium for the test file, and closes its tabs after each test. Returns a getter for it. */
export function setUpPreviewBrowser() {
  let preview: PreviewBrowser;
  beforeAll(async () => {
    preview = await startPreviewBrowser(getTestAddresses(), await buildBundle(), { reducedMotion: 'reduce' });
  }, COLD_BUILD_TIMEOUT_MS);
  afterEach(() => Promise.all(preview.context.pages().map(page => page.close())));
  afterAll(() => preview?.stop());
  return () => preview;
}
