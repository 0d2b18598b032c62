import { radio } from './phone-runtime';
import {
  act,
  configure,
  fireEvent,
  render,
  screen,
} from '@testing-library/react-native';
import { format } from 'node:util';
import { Dimensions, Linking } from 'react-native';
import { App } from '../../App';
import { dataLayer } from '../../src/services/data-layer/data-layer';
import { phoneLinkOf, readAccountLink } from '../../src/services/navigation';
import { nativeFaults } from './native-faults';

export { radio };

configure({ asyncUtilTimeout: 20_000 });

let complaints = [];

beforeEach(() => {
  // Replies come from a real server, at times that no `act` can enclose.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  radio.isOn = true;
  complaints = [];
  resizeTo(390);
  for (const level of ['error', 'warn']) {
    jest
      .spyOn(console, level)
      .mockImplementation((...words) => complaints.push(format(...words)));
  }
});

afterEach(async () => {
  await dataLayer.session.signOut();
  expect(complaints).toEqual([]);
});

afterAll(() => dataLayer.stop());

export function resizeTo(width) {
  const window = { width, height: 844, scale: 3, fontScale: 1 };
  act(() => Dimensions.set({ window, screen: window }));
}

/** Opens the app by a sign-in link, as from mail. */
export async function launchAs(server, person) {
  const link = readAccountLink(await office.signInLinkOf(server, person));
  jest.mocked(Linking.getInitialURL).mockResolvedValue(phoneLinkOf(link));
  const isNewServer = dataLayer.session.getState().serverUrl !== server.url;
  render(<App />);
  await press('Sign in here');
  if (isNewServer) {
    await press('Use this server');
  }
  await screen.findByRole('tab', { name: /^More/ });
}

export const see = async text => (await screen.findAllByText(text))[0];

/** A dialog's button comes after the screen's of the same name. */
export async function press(name, role = 'button') {
  const found = await screen.findAllByRole(role, {
    name,
    busy: false,
    disabled: false,
  });
  expect(nativeFaults()).toEqual([]);
  await act(async () => {
    fireEvent.press(found.at(-1));
  });
}

export async function type(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export function regainSignal() {
  radio.isOn = true;
  return dataLayer.reconnect();
}
