// What a user sees and does on the visible screen. Each function waits for its target; text is a string or a RegExp.
import { act, fireEvent, isHiddenFromAccessibility, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

function getTextContent(node) {
  return typeof node === 'string' ? node : node.children.map(getTextContent).join('');
}

/** Returns the visible texts in order. `scope`, here and below, is `screen` or the result of `within`. */
export function listTexts(scope = screen) {
  return scope.queryAllByText(/\S/).map(getTextContent);
}

/** A timeout reports the visible texts, where Testing Library would print the first part of the element tree. */
function waitForResult(getResult, failureMessage) {
  function assertResult() {
    const result = getResult();
    if (!result) throw new Error(failureMessage);
    return result;
  }
  const error = new Error(failureMessage);
  return waitFor(assertResult).catch(() => {
    error.stack = error.stack.replace(failureMessage, () => `${failureMessage}. Visible: ${listTexts().join(' | ')}`);
    throw error;
  });
}

export function findText(text, scope = screen) {
  return waitForResult(() => scope.queryAllByText(text)[0], `No element has the text ${text}`);
}

export function waitUntilAbsent(text, scope = screen) {
  return waitForResult(() => scope.queryAllByText(text).length === 0, `An element still has the text ${text}`);
}

/** Resolves with the last enabled match, so a sheet or a dialog takes precedence over the screen below it. */
export function findRole(role, name, scope = screen) {
  const getElement = () => scope.queryAllByRole(role, { name, disabled: false }).at(-1);
  return waitForResult(getElement, `No enabled ${role} has the name ${name}`);
}

export async function pressRole(role, name, scope) {
  fireEvent.press(await findRole(role, name, scope));
}

export function pressButton(name, scope) {
  return pressRole('button', name, scope);
}

export function openTab(name) {
  return pressRole('tab', name);
}

/** Replaces the text of the field that has the accessibility label `label`. */
export async function enterText(label, text, scope = screen) {
  const field = await waitForResult(() => scope.queryAllByLabelText(label).at(-1), `No field has the label ${label}`);
  fireEvent.changeText(field, text);
}

export async function pullToRefresh() {
  const isVisible = (element) => !isHiddenFromAccessibility(element);
  const getControl = () => screen.UNSAFE_queryAllByType(RefreshControl).findLast(isVisible);
  const { props } = await waitForResult(getControl, 'The screen has no RefreshControl');
  act(() => props.onRefresh());
}
