import {
  type AppMessage,
  EMPTY_WEB_STORAGE,
  type ErrorCode,
  getErrorCode,
  type PageManifestSlide,
  parseSlideMessage,
  type SharedSlideState,
} from '@deckroam/domain';
import { renderMessageScript } from '@deckroam/player';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { presentColors } from '@/constants/theme';
import { usePresentation } from '@/hooks/use-catalogue';
import { useServices } from '@/hooks/use-services';
import { useWorkspace } from '@/hooks/use-workspace';
import type { SourcedPackage } from '@/lib/packages/package-directory';
import { isAppVisible } from '@/lib/user-context';
import type { WebViewHandle } from '@/services/web-view';

import { applySlideMessage } from './apply-slide-message';
import type { PlayableSlide } from './playable-slide';
import { useSlideRuntime } from './slide-runtime';

interface HtmlPageProps {
  slide: PlayableSlide & PageManifestSlide;
  index: number;
  isCurrent: boolean;
  htmlPackage: SourcedPackage;
  pagePath: string;
  onLoadError: (errorCode: ErrorCode) => void;
  onTerminate: () => void;
}

/** One load of an HTML5 slide. A remount starts the page again, with the current answers. */
export function HtmlPage({
  slide,
  index,
  isCurrent,
  htmlPackage,
  pagePath,
  onLoadError,
  onTerminate,
}: HtmlPageProps) {
  const { WebView } = useServices();
  const { downloads, context } = useWorkspace();
  const { packages } = downloads;
  const runtime = useSlideRuntime();
  const fields = usePresentation(slide.content.source.id)?.personalFields;
  const viewRef = useRef<WebViewHandle>(null);
  const [hostPath, setHostPath] = useState<string | null>(null);
  // A link to another page of the package makes the slide ready again.
  const [readyCount, setReadyCount] = useState(0);
  const isVisible = useStore(context.lifecycle, isAppVisible);
  const isActive = isCurrent && isVisible && !runtime.isCovered;
  const hasEntered = useRef(false);

  function getSharedState(): SharedSlideState {
    return {
      captures: runtime.captures.listCaptures().map(({ key, value }) => ({ key, value })),
      storage: runtime.webStorages.get(htmlPackage.id) ?? EMPTY_WEB_STORAGE,
    };
  }

  const openHostPage = useEffectEvent(() => {
    const hostPage = packages.openHostPage(htmlPackage, {
      ...getSharedState(),
      slideId: slide.id,
      pagePath,
      entryFile: slide.entryFile,
      slides: runtime.slides.map(({ id, key, title }) => ({ id, key, title })),
      personalFields: Object.entries(runtime.personalValues).map(([key, value]) => {
        const label = fields?.find((field) => field.key === key)?.label ?? key;
        return { key, label, value };
      }),
    });
    hostPage.written.then(setHostPath, (error: unknown) => onLoadError(getErrorCode(error)));
    return () => void hostPage.close();
  });

  const sendActivity = useEffectEvent(() => {
    const message: AppMessage = isActive
      ? { type: 'enter', ...getSharedState() }
      : { type: 'leave' };
    if (isActive) hasEntered.current = true;
    viewRef.current?.runScript(renderMessageScript(message));
  });

  useEffect(() => openHostPage(), []);
  useEffect(() => {
    if (readyCount > 0) sendActivity();
  }, [isActive, readyCount]);

  function handleMessage(data: string): void {
    const message = parseSlideMessage(data);
    if (message?.type === 'ready') setReadyCount((count) => count + 1);
    else if (message) {
      applySlideMessage(message, {
        runtime,
        slide,
        index,
        isActive,
        hasEntered: hasEntered.current,
        packageId: htmlPackage.id,
      });
    }
  }

  if (!hostPath) return null;
  return (
    <SafeAreaView
      testID={readyCount > 0 ? 'html-page' : 'loading-html-page'}
      style={[StyleSheet.absoluteFill, readyCount > 0 ? styles.ready : styles.loading]}
    >
      <WebView ref={viewRef} path={hostPath} onMessage={handleMessage} onTerminate={onTerminate} />
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  loading: { opacity: 0, pointerEvents: 'none' },
  ready: { backgroundColor: presentColors.background },
});
