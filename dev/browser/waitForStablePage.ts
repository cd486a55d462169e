/** Runs in the page. Times out without an error, because a spinner or skeleton never stops changing. */
export async function waitForStablePage(quietMs: number): Promise<void> {
  const deadline = performance.now() + quietMs + 2000;
  let lastChangeTime = performance.now();
  const observer = new MutationObserver(() => {
    lastChangeTime = performance.now();
  });
  observer.observe(document.body, { attributes: true, characterData: true, childList: true, subtree: true });

  await document.fonts.ready;
  do {
    await new Promise(resolve => setTimeout(resolve, 50));
    await new Promise(requestAnimationFrame);
    if (Array.from(document.images).some(image => !image.complete)) {
      lastChangeTime = performance.now();
    }
  } while (performance.now() < Math.min(lastChangeTime + quietMs, deadline));
  observer.disconnect();
}
