import { act, render, screen } from '@testing-library/react-native';

import { NativePdfView } from '../pdf-view';

// The library's JavaScript runs; only its native view and its file module are replaced.
jest.mock('react-native-pdf/fabric/RNPDFPdfNativeComponent', () => ({
  __esModule: true,
  default: 'RNPDFPdfView',
  Commands: {},
}));
jest.mock('react-native-blob-util', () => ({ fs: { dirs: { CacheDir: '/cache' } } }));

async function renderView() {
  const handlers = { onPageChange: jest.fn(), onLinkPress: jest.fn(), onError: jest.fn() };
  const uri = 'file:///app%20files/a.pdf';
  render(<NativePdfView uri={uri} initialPageIndex={2} backgroundColor="white" {...handlers} />);
  await act(async () => {});
  const { props } = screen.UNSAFE_getByType('RNPDFPdfView');
  const emitMessage = (message) => act(() => props.onChange({ nativeEvent: { message } }));
  return { ...handlers, props, emitMessage };
}

test('opens the local file at the page number for initialPageIndex', async () => {
  const { props } = await renderView();

  expect(props).toMatchObject({ path: '/app files/a.pdf', page: 3 });
});

test('reports a page number as an index', async () => {
  const { emitMessage, onPageChange } = await renderView();

  emitMessage('pageChanged|5|10');

  expect(onPageChange).toHaveBeenCalledWith(4);
});

test('reports a pressed link', async () => {
  const { emitMessage, onLinkPress } = await renderView();

  emitMessage('linkPressed|https://example.com');

  expect(onLinkPress).toHaveBeenCalledWith('https://example.com');
});

test('reports a file that cannot be opened', async () => {
  const { emitMessage, onError } = await renderView();

  emitMessage('error|Load pdf failed');

  expect(onError).toHaveBeenCalled();
});
