// A frame ignores its page's viewport element, so the host scales a fixed-size page instead.

/** In CSS pixels. 0 means that the page does not fix that dimension. */
interface Viewport {
  width: number;
  height: number;
}

/** Runs in the slide. */
export function reportViewport(): void {
  const host = window.parent;
  document.addEventListener('DOMContentLoaded', () => {
    const content = document.querySelector<HTMLMetaElement>('meta[name=viewport]')?.content ?? '';
    const readLength = (name: string) =>
      Number(new RegExp(`${name}\\s*=\\s*(\\d+)`).exec(content)?.[1] ?? 0);
    const viewport: Viewport = { width: readLength('width'), height: readLength('height') };
    host.postMessage({ viewport }, '*');
  });
}

/** Runs in the page that holds `frame`. `signal` removes the listeners. */
export function fitReportedViewport(
  frame: HTMLIFrameElement,
  container: HTMLElement,
  signal?: AbortSignal,
): void {
  let viewport: Viewport = { width: 0, height: 0 };
  const applyLayout = () => (frame.style.cssText = createFrameStyle(viewport, container));

  function handleMessage({ source, data }: MessageEvent<{ viewport?: Viewport }>): void {
    if (source !== frame.contentWindow || !data?.viewport) return;
    viewport = { width: Number(data.viewport.width), height: Number(data.viewport.height) };
    applyLayout();
  }

  const observer = new ResizeObserver(applyLayout);
  observer.observe(container);
  signal?.addEventListener('abort', () => observer.disconnect());
  window.addEventListener('message', handleMessage, { signal });
}

function createFrameStyle(
  { width, height }: Viewport,
  { clientWidth, clientHeight }: HTMLElement,
): string {
  if (!width) return '';
  const scale = Math.min(clientWidth / width, height ? clientHeight / height : Infinity);
  const size = `width:${width}px;height:${height || clientHeight / scale}px`;
  return `position:absolute;top:50%;left:50%;${size};transform:translate(-50%,-50%) scale(${scale})`;
}
