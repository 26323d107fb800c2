import { act, fireEvent, screen } from '@testing-library/react-native';
import { navigationRef } from '../utils/navigation';

/** Waits for an enabled control and presses it. A card is matched by any of its texts. */
export async function pressControl(role, name) {
  const controls = await screen.findAllByRole(role, { name, disabled: false });
  await act(async () => {
    fireEvent.press(controls.at(-1));
  });
}

export function pressButton(name) {
  return pressControl('button', name);
}

export function selectTab(name) {
  return pressControl('tab', name);
}

export async function fillField(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function pickDate(label, date) {
  await pressButton(label);
  const picker = screen.getByTestId('date-picker');
  fireEvent(picker, 'change', date);
  fireEvent(picker, 'close');
}

export function openScreen(routeName, params) {
  return act(async () => navigationRef.navigate(routeName, params));
}
