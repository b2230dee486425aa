import { act, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Linking, Platform } from 'react-native';
import NativeModule from 'react-native-webview/lib/NativeRNCWebViewModule';
import { Commands } from 'react-native-webview/lib/RNCWebViewNativeComponent';

import { NativeWebView } from '../web-view';

// The library's JavaScript runs; only its native view and its native module are replaced.
jest.mock('react-native-webview/lib/RNCWebViewNativeComponent', () => ({
  __esModule: true,
  default: 'RNCWebView',
  Commands: { injectJavaScript: jest.fn() },
}));
jest.mock('react-native-webview/lib/NativeRNCWebViewModule', () => ({
  __esModule: true,
  default: { shouldStartLoadWithLockIdentifier: jest.fn() },
}));
jest.mock('../file-store', () => ({
  nativeFileStore: { getUri: (path) => `file:///documents/${path}` },
}));

const DIRECTORY_URI = 'file:///documents/packages/one/';

beforeEach(() => jest.clearAllMocks());

function renderView() {
  const viewProps = { ref: createRef(), onMessage: jest.fn(), onTerminate: jest.fn() };
  render(<NativeWebView path="packages/one/host.html" {...viewProps} />, {
    createNodeMock: () => ({}),
  });
  const { props } = screen.UNSAFE_getByType('RNCWebView');
  const emitEvent = (name, nativeEvent) => act(() => props[name]({ nativeEvent }));
  return { ...viewProps, props, emitEvent };
}

test('loads the page with access to its directory only', () => {
  expect(renderView().props).toMatchObject({
    newSource: { uri: `${DIRECTORY_URI}host.html` },
    allowingReadAccessToURL: DIRECTORY_URI,
    allowFileAccess: true,
    allowFileAccessFromFileURLs: false,
    allowUniversalAccessFromFileURLs: false,
    incognito: true,
  });
});

test('intercepts new windows', () => {
  expect(renderView().props).toMatchObject({
    setSupportMultipleWindows: true,
    hasOnOpenWindowEvent: true,
  });
});

test.each([
  [`${DIRECTORY_URI}host.html`, true],
  [`${DIRECTORY_URI}package/caf%C3%A9.html?step=2#/intro`, true],
  [`${DIRECTORY_URI}package/chart.svg`, false],
  [`${DIRECTORY_URI}..%2Ftwo/package/index.html`, false],
  ['file:///documents/packages/two/package/index.html', false],
  ['https://example.com/index.html', false],
  ['tel:123', false],
])('answers a navigation to %s with %s, and opens no other app', (url, isAllowed) => {
  renderView().emitEvent('onShouldStartLoadWithRequest', { url, lockIdentifier: 7 });

  expect(NativeModule.shouldStartLoadWithLockIdentifier).toHaveBeenCalledWith(isAllowed, 7);
  expect(Linking.canOpenURL).not.toHaveBeenCalled();
});

test('reports a message', () => {
  const { emitEvent, onMessage } = renderView();

  emitEvent('onMessage', { data: '{"type":"next"}' });

  expect(onMessage).toHaveBeenCalledWith('{"type":"next"}');
});

test('runs a script in the page', () => {
  renderView().ref.current.runScript('true;');

  expect(Commands.injectJavaScript).toHaveBeenCalledWith(expect.anything(), 'true;');
});

test('reports the end of the content process', () => {
  const { emitEvent, onTerminate } = renderView();

  emitEvent(
    Platform.select({ ios: 'onContentProcessDidTerminate', android: 'onRenderProcessGone' }),
    {},
  );

  expect(onTerminate).toHaveBeenCalledTimes(1);
});

test('shrinks above the keyboard on Android only', () => {
  renderView();

  const { props } = screen.UNSAFE_getByProps({ behavior: 'padding' });
  expect(props.enabled).toBe(Platform.OS === 'android');
});
