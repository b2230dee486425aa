import { useEffect, useEffectEvent, useRef } from 'react';
import { getDocumentProxy } from 'unpdf';

import type { PdfViewProps } from '@/services/pdf-view';

type PdfPage = Awaited<ReturnType<Awaited<ReturnType<typeof getDocumentProxy>>['getPage']>>;

/** Returns a canvas that draws `page` when it first scrolls into view. */
function createPageCanvas(page: PdfPage, cssWidth: number): HTMLCanvasElement {
  const scale = (cssWidth * devicePixelRatio) / page.getViewport({ scale: 1 }).width;
  const viewport = page.getViewport({ scale });
  const canvas = document.createElement('canvas');
  Object.assign(canvas, { width: viewport.width, height: viewport.height });
  Object.assign(canvas.style, { display: 'block', width: '100%', marginBottom: '10px' });
  const observer = new IntersectionObserver(async (entries) => {
    if (!entries.some((entry) => entry.isIntersecting)) return;
    observer.disconnect();
    await page.render({ canvas, viewport }).promise;
    canvas.role = 'img';
    canvas.ariaLabel = `PDF page ${page.pageNumber}`;
  });
  observer.observe(canvas);
  return canvas;
}

async function loadPageCanvases(uri: string, cssWidth: number): Promise<HTMLCanvasElement[]> {
  const pdf = await getDocumentProxy(new Uint8Array(await (await fetch(uri)).arrayBuffer()));
  const pages = Array.from({ length: pdf.numPages }, (_, index) => pdf.getPage(index + 1));
  return (await Promise.all(pages)).map((page) => createPageCanvas(page, cssWidth));
}

/** Draws the pages with PDF.js. It has no zoom and no links. */
export function PreviewPdfView(props: PdfViewProps) {
  const { uri, initialPageIndex, backgroundColor, onPageChange, onError } = props;
  const containerRef = useRef<HTMLDivElement>(null);
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    const container = containerRef.current;
    if (!container) return;
    loadPageCanvases(uri, container.clientWidth).then(
      (canvases) => {
        container.replaceChildren(...canvases);
        container.scrollTop = canvases[initialPageIndex]?.offsetTop ?? 0;
      },
      () => reportError(),
    );
  }, [uri, initialPageIndex]);

  function reportPage({ children, scrollTop }: HTMLDivElement) {
    const canvases = [...children] as HTMLCanvasElement[];
    const pageIndex = canvases.findIndex(
      ({ offsetTop, offsetHeight }) => offsetTop + offsetHeight / 2 > scrollTop,
    );
    if (pageIndex >= 0) onPageChange(pageIndex);
  }

  return (
    <div
      ref={containerRef}
      tabIndex={0}
      onScroll={(event) => reportPage(event.currentTarget)}
      style={{ flex: '1 1 0', position: 'relative', overflowY: 'auto', backgroundColor }}
    />
  );
}
