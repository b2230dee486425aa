import { createControls } from './controls';
import { getElement } from './dom';
import { createItemSource, type ItemSource } from './item-source';
import { type LiveSlideRuntime, mountLiveSlide } from './live/mount-live-slide';
import { clampSlideIndex, formatHash, parseHash } from './position';
import { removeReloadParameter } from './reload';
import type { LoadedSlide } from './slide-view';
import { createStage } from './stage';
import { createThumbnails } from './thumbnails';
import { startTracker } from './tracker';
import { VIEWER_DATA_ID, type ViewerData } from '../../src/viewer/protocol';

/** Safari throws after 100 history updates in a few seconds, which a held arrow key would reach. */
const HASH_DEBOUNCE_MS = 150;

const data: ViewerData = JSON.parse(getElement(VIEWER_DATA_ID).textContent ?? '');
const [firstItem, ...otherItems] = data.items;
const items: [ItemSource, ...ItemSource[]] = [
  createItemSource(data.viewerUrl, firstItem),
  ...otherItems.map((item) => createItemSource(data.viewerUrl, item)),
];
const lastSlideIndexes = new Map<ItemSource, number>();
let position = parseHash(location.hash, items);
let hashTimer: ReturnType<typeof setTimeout> | undefined;

const tracker = startTracker(data);
const thumbnails = createThumbnails(selectSlide);
const stage = createStage({
  onSwipe: selectSlide,
  onSlideShown: enterSlide,
  onSlideFailed: thumbnails.load,
});
const controls = createControls({
  items,
  onSelectItem: (item) => selectPosition(item, lastSlideIndexes.get(item) ?? 0),
  onSelectSlide: selectSlide,
  onToggleThumbnails: thumbnails.setOpen,
  onToggleZoom: stage.setZoomed,
});

function createRuntime({ slide, summaries }: LoadedSlide): LiveSlideRuntime {
  const { item, slideIndex } = position;
  return {
    slideId: slide.id,
    slides: summaries,
    personalValues: item.values,
    getAnswers: () => Array.from(item.answers, ([key, value]) => ({ key, value })),
    capture(key, value) {
      item.answers.set(key, value);
      tracker.recordAnswer(item.itemIndex, key, value);
    },
    showNextSlide: () => selectSlide(slideIndex + 1),
    showPreviousSlide: () => selectSlide(slideIndex - 1),
    showSlide: (slideId) => selectSlide(summaries.findIndex(({ id }) => id === slideId)),
    reportInteraction: tracker.recordInteraction,
  };
}

function enterSlide(loadedSlide: LoadedSlide): () => void {
  const { slide, page } = loadedSlide;
  const { item, slideIndex } = position;
  getElement('announcement').textContent =
    `${item.noun} ${slideIndex + 1} of ${item.slideCount}. ${slide.title}`;
  tracker.setSlide({ itemIndex: item.itemIndex, slideId: slide.id });
  const liveSlide = slide.live && mountLiveSlide(page, slide.live, createRuntime(loadedSlide));
  void thumbnails.load();
  return () => {
    liveSlide?.unmount();
    tracker.setSlide(undefined);
  };
}

function renderPosition(): void {
  const { item, slideIndex } = position;
  lastSlideIndexes.set(item, slideIndex);
  controls.setPosition(item, slideIndex);
  thumbnails.setPosition(item, slideIndex);
  void stage.showSlide(item, slideIndex);
}

function selectPosition(item: ItemSource, slideIndex: number): void {
  if (item === position.item && slideIndex === position.slideIndex) return;
  position = { item, slideIndex };
  renderPosition();
  clearTimeout(hashTimer);
  hashTimer = setTimeout(
    () => history.replaceState(null, '', formatHash(item, slideIndex)),
    HASH_DEBOUNCE_MS,
  );
}

function selectSlide(slideIndex: number): void {
  selectPosition(position.item, clampSlideIndex(position.item, slideIndex));
}

addEventListener('hashchange', () => {
  const { item, slideIndex } = parseHash(location.hash, items);
  selectPosition(item, slideIndex);
});
removeReloadParameter();
renderPosition();
