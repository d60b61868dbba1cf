// Operates the controls that need more than one press: pickers, the unit form, double taps and Android's back button.
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { enterText, findRole, findText, pressButton } from './interactions.js';

/** Selects `value` in the PickerField that has `label` and the form field name `name`. */
export async function pickOption(label, name, value) {
  await pressButton(label);
  fireEvent(await screen.findByTestId(`${name}-picker`), 'valueChange', value);
}

export async function pickDate(device, label, date) {
  await pressButton(label);
  await screen.findByTestId('date-time-picker');
  device.pickDate(date);
}

/** Fills in every required field of the unit form except the serial. */
export async function enterSpecifications(device) {
  await enterText('Model', 'GridBlock 3700');
  await enterText('Capacity', '3727,5');
  await enterText('Power', '1860');
  await pickDate(device, 'Manufacture date', new Date(2026, 2, 1, 23, 30));
}

/** Delivers both presses before the next render, as a busy JavaScript thread does. */
export async function pressTwice(role, name, scope) {
  const element = await findRole(role, name, scope);
  act(() => {
    fireEvent.press(element);
    fireEvent.press(element);
  });
}

/** Counts the screens with `title` in the stack, including those below the visible one. */
export function countScreens(title) {
  return screen.queryAllByText(title, { includeHiddenElements: true }).length;
}

/** Returns the queries for the card of the checklist item with `text`. */
export async function findChecklistItem(text) {
  await findText(text);
  return screen
    .getAllByTestId('checklist-item')
    .map(within)
    .find((card) => card.queryByText(text));
}

/** Sets Platform.OS to 'android' until the end of the test, and returns a function that presses the back button. */
export function mockBackButton() {
  const listeners = new Set();
  const replacedPlatform = jest.replaceProperty(Platform, 'OS', 'android');
  const subscriptionSpy = jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  restoreFunctions.push(replacedPlatform.restore, () => subscriptionSpy.mockRestore());

  return function pressBackButton() {
    act(() => [...listeners].reverse().some((listener) => listener()));
  };
}

const restoreFunctions = [];
afterEach(() => restoreFunctions.splice(0).forEach((restore) => restore()));
