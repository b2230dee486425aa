import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';

import { ActionSheet } from '../action-sheet';

function OpenActionSheet({ onEdit }) {
  const [isVisible, setIsVisible] = useState(true);
  return (
    <ActionSheet
      label="Options"
      isVisible={isVisible}
      onClose={() => setIsVisible(false)}
      actions={[{ label: 'Edit', icon: 'edit-2', onPress: onEdit }]}
    />
  );
}

const advanceTimers = () => act(() => jest.advanceTimersByTimeAsync(1000));

async function pressAndWaitUntilClosed(name) {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceTimers(); // The exit animation.
  await advanceTimers(); // The native dismissal.
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('runs the chosen action once, after the sheet has unmounted', async () => {
  const onEdit = jest.fn(() => screen.queryByText('Edit'));
  render(<OpenActionSheet onEdit={onEdit} />);

  await pressAndWaitUntilClosed('Edit');

  expect(onEdit.mock.results).toEqual([{ type: 'return', value: null }]);
});

test('closes without running an action when the scrim is pressed', async () => {
  const onEdit = jest.fn();
  render(<OpenActionSheet onEdit={onEdit} />);

  await pressAndWaitUntilClosed('Dismiss');

  expect(screen.queryByText('Edit')).toBeNull();
  expect(onEdit).not.toHaveBeenCalled();
});
