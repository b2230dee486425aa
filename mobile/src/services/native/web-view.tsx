import { isPagePath } from '@deckroam/domain';
import { useImperativeHandle, useRef } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { WebView } from 'react-native-webview';

import type { WebViewProps } from '../web-view';
import { nativeFileStore } from './file-store';

/** The library opens a URL that is not on this list in the system browser. */
const ALL_ORIGINS = ['*'];

/** An engine resolves `..` before it asks, unless the separator is percent-encoded. */
const ENCODED_SEPARATOR = /%2f|%5c/i;

function isPageUrl(url: string, directoryUri: string): boolean {
  const fileUrl = url.replace(/[?#].*/, '');
  return (
    fileUrl.startsWith(directoryUri) && isPagePath(fileUrl) && !ENCODED_SEPARATOR.test(fileUrl)
  );
}

/** No prop blocks a subresource: the CSP of each page does. */
export function NativeWebView({ ref, path, onMessage, onTerminate }: WebViewProps) {
  const viewRef = useRef<WebView>(null);
  const uri = nativeFileStore.getUri(path);
  const directoryUri = uri.slice(0, uri.lastIndexOf('/') + 1);
  useImperativeHandle(ref, () => ({
    runScript: (script) => viewRef.current?.injectJavaScript(script),
  }));

  return (
    // Edge to edge, Android does not resize the window for the keyboard. WKWebView insets itself.
    <KeyboardAvoidingView
      behavior="padding"
      automaticOffset
      enabled={Platform.OS === 'android'}
      style={styles.fill}
    >
      <WebView
        ref={viewRef}
        source={{ uri }}
        originWhitelist={ALL_ORIGINS}
        onShouldStartLoadWithRequest={({ url }) => isPageUrl(url, directoryUri)}
        allowingReadAccessToURL={directoryUri}
        allowFileAccess
        allowFileAccessFromFileURLs={false}
        allowUniversalAccessFromFileURLs={false}
        // Without the handler, Android opens a second web view that has none of these guards.
        setSupportMultipleWindows
        onOpenWindow={() => {}}
        incognito
        // A long press would load the link's page.
        allowsLinkPreview={false}
        allowsInlineMediaPlayback
        mediaPlaybackRequiresUserAction={false}
        // Android would otherwise apply the system's font size to the authored layout.
        textZoom={100}
        bounces={false}
        onMessage={({ nativeEvent }) => onMessage(nativeEvent.data)}
        onError={() => onTerminate()}
        onContentProcessDidTerminate={() => onTerminate()}
        onRenderProcessGone={() => onTerminate()}
      />
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
