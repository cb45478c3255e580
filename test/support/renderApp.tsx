import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState, type Role } from 'react-native';
import { App } from '../../src/App';
import type { Dependencies } from '../../src/device/Dependencies';

type Name = string | RegExp;

/** Mounts the whole app. Calling it again with the same dependencies is a restart. */
export function renderApp(dependencies: Dependencies) {
  return render(<App dependencies={dependencies} />);
}

/** Waits until the control is enabled and idle. */
export function findControl(name: Name, role: Role = 'button') {
  return screen.findByRole(role, { name, disabled: false, busy: false });
}

export async function tap(name: Name, role: Role = 'button') {
  const control = await findControl(name, role);
  await act(async () => fireEvent.press(control));
}

export async function doubleTap(name: Name) {
  const control = await findControl(name);
  await act(async () => {
    fireEvent.press(control);
    fireEvent.press(control);
  });
}

export function openTab(name: string) {
  return tap(new RegExp(`^${name}(,|$)`));
}

export async function fillField(label: string, text: string) {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}

export async function pickOption(fieldLabel: string, optionName: Name) {
  await tap(new RegExp(`^${fieldLabel},`));
  await tap(optionName, 'radio');
}

export async function tapMenuItem(name: Name) {
  await tap('More actions');
  await tap(name);
}

export async function returnToForeground() {
  const subscriptions = jest.mocked(AppState.addEventListener).mock;
  const listeners = subscriptions.calls
    .filter((_call, index) => subscriptions.results[index]?.value.remove.mock.calls.length === 0)
    .map(([, listener]) => listener);
  await act(async () => listeners.forEach((listener) => listener('active')));
}
