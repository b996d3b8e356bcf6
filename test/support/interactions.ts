import { act, fireEvent, screen } from '@testing-library/react-native';
import { Calendar } from 'react-native-paper-dates';
import { getPlatformRole } from '../../src/components/common/platformRole';

/** Waits until the control is on screen and enabled, and presses it. */
export async function pressControl(role, name) {
  const control = await screen.findByRole(getPlatformRole(role), { name, disabled: false });
  await act(async () => fireEvent.press(control));
}

export function pressButton(name) {
  return pressControl('button', name);
}

export async function chooseMenuAction(menuName, actionName) {
  await pressButton(menuName);
  await pressControl('menuitem', actionName);
}

export async function enterText(label, text) {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}

export async function chooseOption(fieldName, optionLabel) {
  await pressControl('combobox', fieldName);
  const option = await screen.findByLabelText(optionLabel);
  await act(async () => fireEvent.press(option));
}

/** The calendar draws its days only after a native layout, so its handler is called directly. */
export async function chooseDate(buttonName, date) {
  await pressButton(buttonName);
  await act(async () => screen.UNSAFE_getByType(Calendar.type).props.onChange({ date }));
}

/** Steps a wheel to `value`, as a screen reader does. */
export async function setWheel(name, value) {
  const wheel = await screen.findByRole('adjustable', { name });
  const stepCount = value - Number(wheel.props['aria-valuetext']);
  const nativeEvent = { actionName: stepCount > 0 ? 'increment' : 'decrement' };
  for (let index = 0; index < Math.abs(stepCount); index += 1) {
    await act(async () => fireEvent(wheel, 'accessibilityAction', { nativeEvent }));
  }
}

export async function connectManually({ ssid, password }) {
  await pressButton('Connect manually');
  await enterText('Network name (SSID)', ssid);
  await enterText('Wi-Fi password', password);
  await pressButton('Connect');
}

export function returnToForeground({ appStateService }) {
  return act(async () => {
    appStateService.setActive(false);
    appStateService.setActive(true);
  });
}
