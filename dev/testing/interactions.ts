import { act, fireEvent, screen } from '@testing-library/react-native';

export function typeText(label: string, text: string): void {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

/** Waits for the control, presses it, and flushes the promises that the press starts. */
export async function pressControl(name: string | RegExp, role = 'button'): Promise<void> {
  const control = await screen.findByRole(role, { name });
  await act(() => Promise.resolve(fireEvent.press(control)));
}
