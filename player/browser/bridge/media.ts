import type { AppChannel } from './app-channel';

/** Playback that starts while the slide is inactive, or that `leave` stops, resumes on `enter`. */
export function suspendMediaWhileInactive(channel: AppChannel): void {
  suspendMediaElements(channel);
  suspendAudioContexts(channel);
}

function suspendMediaElements(channel: AppChannel): void {
  const { play, pause } = HTMLMediaElement.prototype;
  const startedElements = new Set<HTMLMediaElement>();
  const suspendedElements = new Set<HTMLMediaElement>();

  function suspendElement(element: HTMLMediaElement): void {
    suspendedElements.add(element);
    pause.call(element);
  }

  HTMLMediaElement.prototype.play = function () {
    startedElements.add(this);
    if (channel.isActive) return play.call(this);
    suspendElement(this);
    return Promise.resolve();
  };
  HTMLMediaElement.prototype.pause = function () {
    suspendedElements.delete(this);
    pause.call(this);
  };

  // `autoplay` and the built-in controls start playback without calling `play`.
  function handlePlay({ target }: Event): void {
    if (!(target instanceof HTMLMediaElement)) return;
    startedElements.add(target);
    if (!channel.isActive) suspendElement(target);
  }
  window.addEventListener('play', handlePlay, { capture: true });

  channel.onEnter(() => {
    for (const element of suspendedElements) void play.call(element);
    suspendedElements.clear();
  });
  channel.onLeave(() => {
    for (const element of startedElements) if (!element.paused) suspendElement(element);
  });
}

function suspendAudioContexts(channel: AppChannel): void {
  const { resume, suspend } = AudioContext.prototype;
  /** The contexts that the page has neither suspended nor closed. */
  const runningContexts = new Set<AudioContext>();

  window.AudioContext = class extends AudioContext {
    constructor(options?: AudioContextOptions) {
      super(options);
      runningContexts.add(this);
      if (!channel.isActive) void suspend.call(this);
    }

    override async resume(): Promise<void> {
      runningContexts.add(this);
      if (channel.isActive) await super.resume();
    }

    override suspend(): Promise<void> {
      runningContexts.delete(this);
      return super.suspend();
    }

    override close(): Promise<void> {
      runningContexts.delete(this);
      return super.close();
    }
  };

  channel.onEnter(() => runningContexts.forEach((context) => void resume.call(context)));
  channel.onLeave(() => runningContexts.forEach((context) => void suspend.call(context)));
}
