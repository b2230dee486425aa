main {
  position: relative;
  overflow: hidden;
  background: var(--surface);
}

#track {
  position: absolute;
  inset: 0;
  display: flex;
  overflow: auto hidden;
  overscroll-behavior-x: contain;
  border-radius: inherit;
  outline-offset: -2px;
  scroll-snap-type: x mandatory;
  scrollbar-width: none;
}

/* An HTML5 slide reports its own swipes, and an enlarged page pans. */
#track.has-package,
#track.is-zoomed {
  overflow: hidden;
}

.cell {
  position: relative;
  display: flex;
  flex: 0 0 100%;
  container-type: size;
  padding: var(--stage-padding);
  outline-offset: -2px;
  scroll-snap-align: center;
  scroll-snap-stop: always;
}

.is-zoomed .cell {
  overflow: auto;
}

.page {
  --aspect-ratio: 1.7778;
  position: relative;
  display: block;
  flex: none;
  container-type: inline-size;
  aspect-ratio: var(--aspect-ratio);
  overflow: hidden;
  border-radius: 8px;
  background: var(--surface-strong);
}

.cell .page {
  --fitted-width: min(100cqw, 100cqh * var(--aspect-ratio));
  width: var(--fitted-width);
  margin: auto;
  box-shadow:
    0 0 0 1px var(--hairline),
    var(--shadow);
}

.is-zoomed .cell .page {
  width: max(2 * var(--fitted-width), min(100cqw, 1080px));
}

.page img {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
}

.page img:not([src]) {
  opacity: 0;
}

.page.is-loading {
  animation: loading-pulse 0.9s ease-in-out infinite alternate;
}

@keyframes loading-pulse {
  to {
    opacity: 0.45;
  }
}

.text-box {
  position: absolute;
  display: grid;
  align-content: center;
  white-space: pre;
}

.page-link {
  position: absolute;
  border-radius: 4px;
}

.page-link:hover,
.page-link:active {
  background: rgb(67 80 184 / 16%);
}

.cell .page.is-live {
  width: 100%;
  height: 100%;
  aspect-ratio: auto;
  border-radius: 12px;
}

.is-live > img {
  object-fit: contain;
}

.failure,
.no-script {
  display: grid;
  gap: 12px;
  place-content: center;
  justify-items: center;
  margin: auto;
  color: var(--text-muted);
  text-align: center;
  text-wrap: balance;
}

.no-script {
  position: absolute;
  inset: var(--stage-padding);
  grid-template-rows: minmax(0, auto) auto;
}

.no-script img {
  max-width: 100%;
  max-height: 100%;
  border-radius: 8px;
}

#thumbnails {
  display: flex;
  gap: 10px;
  padding: 16px 16px 0;
  overflow: auto;
  scroll-padding: 48px;
  scrollbar-width: none;
}

#thumbnails button,
#thumbnails .placeholder {
  display: flex;
  flex: none;
  flex-direction: column;
  gap: 6px;
  align-items: center;
  min-width: 44px;
  border-radius: 8px;
  outline-offset: 6px;
}

#thumbnails .page {
  width: calc(60px * min(var(--aspect-ratio), 3));
  box-shadow: 0 0 0 1px var(--hairline);
}

#thumbnails small {
  min-height: 1rem;
  color: var(--text-muted);
  font-size: 0.75rem;
  font-variant-numeric: tabular-nums;
  line-height: 1rem;
}

#thumbnails [aria-current='true'] .page {
  box-shadow:
    0 0 0 2px var(--background),
    0 0 0 4px var(--accent);
}

#thumbnails [aria-current='true'] small {
  color: var(--accent);
  font-weight: 700;
}

#thumbnails .failure {
  font-size: 0.875rem;
}

.prompt {
  position: absolute;
  inset: 0;
  display: grid;
  place-items: safe center;
  padding: 8cqw;
  background: var(--accent-tint);
  color: var(--accent);
  font-size: 8.5cqw;
  font-weight: 600;
  line-height: 1.25;
  overflow-wrap: anywhere;
}

.prompt > span {
  display: -webkit-box;
  overflow: hidden;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 3;
}
