import { fireEvent, screen } from '@testing-library/react-native';

/** Types each value into the field with its key as the label. */
export async function fillFields(values: Record<string, string>) {
  for (const [label, value] of Object.entries(values)) {
    await fireEvent.changeText(await screen.findByLabelText(label), value);
  }
}

/** Presses the last matching button, which is the one in the topmost sheet or dialog. */
export async function pressButton(name: string | RegExp) {
  await fireEvent.press((await screen.findAllByRole('button', { name })).at(-1)!);
}

export async function openTab(name: string) {
  await fireEvent.press(await screen.findByRole('tab', { name }));
}
