import { fireEvent, render, screen } from '@testing-library/react-native';

import { CodeField } from '../code-field';

function enterText(text, value = '') {
  const onChangeText = jest.fn();
  render(<CodeField label="Code" value={value} onChangeText={onChangeText} />);
  fireEvent.changeText(screen.getByLabelText('Code'), text);
  return onChangeText;
}

test('keeps only the digits of a pasted code', () => {
  expect(enterText('123 456')).toHaveBeenCalledWith('123456');
});

test('ignores a digit typed after a complete code', () => {
  expect(enterText('1234567', '123456')).not.toHaveBeenCalled();
});
