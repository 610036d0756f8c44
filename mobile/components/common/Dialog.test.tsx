import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { Dialog } from './Dialog';

jest.useFakeTimers();

async function finishAnimations() {
  await act(() => jest.advanceTimersByTimeAsync(1_000));
}

function TwoDialogs({ visibleTitle }: { visibleTitle: string }) {
  return ['First', 'Second'].map((title) => (
    <Dialog key={title} title={title} visible={title === visibleTitle} onClose={jest.fn()} />
  ));
}

test('presents a dialog only after the previous one has closed', async () => {
  render(<TwoDialogs visibleTitle="First" />);
  await finishAnimations();

  screen.rerender(<TwoDialogs visibleTitle="Second" />);
  expect(screen.queryByText('Second')).not.toBeOnTheScreen();
  await finishAnimations();

  expect(screen.queryByText('First')).not.toBeOnTheScreen();
  expect(screen.getByText('Second')).toBeOnTheScreen();
});

test('presents a dialog at once after an open one was unmounted', async () => {
  render(<TwoDialogs visibleTitle="First" />);
  await finishAnimations();

  screen.unmount();
  render(<TwoDialogs visibleTitle="Second" />);

  expect(screen.getByText('Second')).toBeOnTheScreen();
});

test('keeps its content and ignores presses while it closes', async () => {
  const onPress = jest.fn();
  render(<Dialog visible title="Delete Fan 1?" footer={<Text onPress={onPress}>Delete</Text>} onClose={jest.fn()} />);
  await finishAnimations();

  screen.rerender(<Dialog visible={false} title="" onClose={jest.fn()} />);
  fireEvent.press(screen.getByText('Delete'));

  expect(screen.getByText('Delete Fan 1?')).toBeOnTheScreen();
  expect(onPress).not.toHaveBeenCalled();
});
