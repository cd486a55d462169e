import { useEffect, useEffectEvent, useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import type { PdfViewProps } from '../../../src/platform/views';
import { readBlob } from '../standIns/browserFiles';

const PDFJS_URL = '/assets/node_modules/pdfjs-dist';
const PAGE_SCALE = 1.5;

let pdfjsPromise: Promise<unknown> | undefined;

/** Loads PDF.js from the preview server on first use, which keeps it out of the app's bundle. */
async function loadPdfjs(): Promise<Window['pdfjsLib']> {
  pdfjsPromise ??= new Promise((onload, onerror) => {
    const src = `${PDFJS_URL}/build/pdf.min.mjs`;
    document.head.append(
      Object.assign(document.createElement('script'), { type: 'module', src, onload, onerror }),
    );
  });
  await pdfjsPromise;
  window.pdfjsLib.GlobalWorkerOptions.workerSrc = `${PDFJS_URL}/build/pdf.worker.min.mjs`;
  return window.pdfjsLib;
}

async function drawPages(uri: string, container: HTMLElement, signal: AbortSignal): Promise<void> {
  const [pdfjs, blob] = await Promise.all([loadPdfjs(), readBlob(uri)]);
  const pdf = await pdfjs.getDocument({
    data: await blob.arrayBuffer(),
    cMapUrl: `${PDFJS_URL}/cmaps/`,
    standardFontDataUrl: `${PDFJS_URL}/standard_fonts/`,
    // The page's own `fetch` fails while the device is offline.
    useWorkerFetch: true,
  }).promise;
  try {
    for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber++) {
      const page = await pdf.getPage(pageNumber);
      const viewport = page.getViewport({ scale: PAGE_SCALE });
      const canvas = document.createElement('canvas');
      canvas.width = viewport.width;
      canvas.height = viewport.height;
      const canvasContext = canvas.getContext('2d') as CanvasRenderingContext2D;
      await page.render({ canvasContext, viewport }).promise;
      if (signal.aborted) {
        return;
      }
      container.append(canvas);
    }
  } finally {
    await pdf.destroy();
  }
}

export function BrowserPdfView({ uri, accessibilityLabel, onError, style }: PdfViewProps): ReactElement {
  const containerRef = useRef<HTMLDivElement>(null);
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    const container = containerRef.current as HTMLDivElement;
    const abortController = new AbortController();
    drawPages(uri, container, abortController.signal).catch(error => reportError(error));
    return () => {
      abortController.abort();
      container.replaceChildren();
    };
  }, [uri]);

  return (
    <View style={style}>
      <div className="pdf-pages" ref={containerRef} role="document" aria-label={accessibilityLabel} />
    </View>
  );
}
