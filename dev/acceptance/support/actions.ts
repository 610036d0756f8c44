import Slider from '@react-native-community/slider';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

type Name = string | RegExp;

/** Waits until the button is shown and enabled, then presses it. A dialog's button wins over one behind it. */
export async function pressButton(name: Name): Promise<void> {
  const buttons = await screen.findAllByRole('button', { name, disabled: false });
  fireEvent.press(buttons.at(-1)!);
}

/** Presses the card, row or option that shows `text`. */
export async function pressText(text: Name): Promise<void> {
  fireEvent.press((await screen.findAllByText(text)).at(-1)!);
}

export async function openTab(name: string): Promise<void> {
  fireEvent.press((await screen.findAllByRole('tab', { name: new RegExp(`^${name}`) })).at(-1)!);
}

export async function fillField(label: Name, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export function releaseSliderAt(value: number): void {
  fireEvent(screen.UNSAFE_getByType(Slider), 'slidingComplete', value);
}

export function waitUntilRemoved(text: Name): Promise<void> {
  return waitFor(() => expect(screen.queryByText(text)).not.toBeOnTheScreen());
}
