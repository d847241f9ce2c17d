import { afterEach, beforeEach, expect, jest } from '@jest/globals';
import { App } from '@oddjobs/app/src/app';
import { act, configure, fireEvent, render, screen, userEvent, waitFor } from '@testing-library/react-native';
import { createElement } from 'react';
import { AppState, DeviceEventEmitter, Platform } from 'react-native';
import { WebSocket } from 'undici';
import { apiUrl } from './server';
import { newDevice } from './test-device';

// Node 20 has none of its own.
globalThis.WebSocket = WebSocket;

configure({ asyncUtilTimeout: 30_000 });

let complaints;
beforeEach(() => {
  // A real server answers when it will, which is not always inside act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  complaints = ['error', 'warn'].map((level) => jest.spyOn(console, level).mockClear());
});
afterEach(() => expect(complaints.flatMap(({ mock }) => mock.calls)).toEqual([]));

export async function launch(device = newDevice()) {
  render(createElement(App, { device, apiUrl }));
  const root = await waitFor(() => screen.UNSAFE_getByType('RNCSafeAreaProvider'));
  fireEvent(root, 'insetsChange', { nativeEvent: { insets: { top: 47, right: 0, bottom: 34, left: 0 } } });
}

/** A device on which this person signed in during an earlier run. */
export async function deviceOf(person, parts = {}) {
  const device = newDevice(parts);
  await device.storage.setItem(
    'session',
    JSON.stringify({ state: { userId: person.id, hasSignedIn: true } }),
  );
  await device.tokenStore.write(person.token);
  return device;
}

export const see = async (text) => (await screen.findAllByText(text))[0];

export const seeScreen = (name) => screen.findByRole('heading', { name });

/** A phone throws at words outside a Text, which a browser and the test renderer both let pass. */
const strayWordsIn = ({ type, children }) =>
  type === 'Text'
    ? []
    : (children ?? []).flatMap((child) => (typeof child === 'string' ? child : strayWordsIn(child)));

/** Waits until the control can be pressed. Where two have the name, a sheet's comes last. */
export async function press(name, role = 'button') {
  const controls = await screen.findAllByRole(role, { name, disabled: false });
  expect(strayWordsIn(screen.toJSON())).toEqual([]);
  await userEvent.press(controls.at(-1));
}

export const pressTab = (name) => press(name, Platform.select({ ios: 'button', android: 'tab' }));

export async function fill(fields) {
  for (const [label, text] of Object.entries(fields)) {
    fireEvent.changeText(await screen.findByLabelText(label), text);
  }
}

export const pressAndroidBack = () => act(() => DeviceEventEmitter.emit('hardwareBackPress'));

/** The preset's AppState only records its listeners, so this calls those that are still subscribed. */
export function moveAppTo(state) {
  const { calls, results } = AppState.addEventListener.mock;
  const subscribed = calls.filter((_, index) => results[index].value.remove.mock.calls.length === 0);
  AppState.currentState = state;
  act(() => subscribed.forEach(([, listener]) => listener(state)));
}
