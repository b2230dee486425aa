import { render, screen } from '@testing-library/react-native';
import { ScrollView, TextInput } from 'react-native';
import { KeyboardEvents } from 'react-native-keyboard-controller';

import { SheetScrollView } from '../sheet-scroll-view';

function showKeyboard(focusedInput) {
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(focusedInput);
  render(<SheetScrollView />);
  const { instance, props } = screen.UNSAFE_getByType(ScrollView);
  // The preset's ScrollView does not set this ref.
  props.innerViewRef.current = {};
  const [, emitKeyboardDidShow] = KeyboardEvents.addListener.mock.lastCall;
  emitKeyboardDidShow();
  return instance;
}

beforeEach(() => jest.clearAllMocks());

test('scrolls the focused input and its label to the top', () => {
  const { scrollTo } = showKeyboard({ measureLayout: (_ancestor, onSuccess) => onSuccess(0, 444) });

  expect(scrollTo).toHaveBeenCalledWith({ y: 400 });
});

test('does not scroll when no input has focus', () => {
  expect(showKeyboard(null).scrollTo).not.toHaveBeenCalled();
});
