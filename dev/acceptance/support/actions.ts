import { fireEvent, screen } from '@testing-library/react-native';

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
