// Gives the test the globals that a phone has, in place of Node's.
import { AppState, DeviceEventEmitter, NativeModules } from 'react-native';

/** What Hermes lacks, and React Native does not supply. */
const absent = [
  [globalThis, 'structuredClone crypto TextDecoder BroadcastChannel'],
  [globalThis, 'ReadableStream FinalizationRegistry navigator'],
  [Intl, 'PluralRules RelativeTimeFormat ListFormat DisplayNames'],
  [Intl, 'Segmenter Locale supportedValuesOf'],
  [Intl.DateTimeFormat.prototype, 'formatRange formatRangeToParts'],
  [Array.prototype, 'toSorted'],
  [Object, 'groupBy'],
  [Map, 'groupBy'],
];
for (const [owner, names] of absent) {
  names.split(' ').forEach(name => delete owner[name]);
}
/* eslint-disable @react-native/no-deep-imports */
require('react-native/Libraries/Core/setUpNavigator');
require('react-native/Libraries/Core/setUpXHR');
/* eslint-enable @react-native/no-deep-imports */

AppState.currentState = 'active';

const emit = (event, news) => DeviceEventEmitter.emit(event, news);
const sockets = new Map();
let lastRequestId = 0;

/** The phone's connection, beneath React Native's own XMLHttpRequest and WebSocket. */
export const radio = {
  isOn: true,
  turnOff() {
    radio.isOn = false;
    sockets.forEach(socket => socket.terminate());
  },
};

async function exchange(id, request) {
  try {
    if (!radio.isOn) {
      throw new Error('No signal');
    }
    const { status, headers, text } = await office.send(request);
    emit('didReceiveNetworkResponse', [id, status, headers, request.url]);
    emit('didReceiveNetworkData', [id, text]);
    emit('didCompleteNetworkResponse', [id, null, false]);
  } catch (error) {
    // On a phone, even a failure arrives after the call has returned.
    await Promise.resolve();
    emit('didCompleteNetworkResponse', [id, error.message, false]);
  }
}

NativeModules.Networking.sendRequest.mockImplementation((...call) => {
  if (typeof call[0] === 'string') {
    const [method, url, id, headers, data] = call; // Android's form
    exchange(id, { method, url, headers, data });
  } else {
    const [request, onCreated] = call;
    onCreated(++lastRequestId);
    exchange(lastRequestId, request);
  }
});

Object.assign(NativeModules.WebSocketModule, {
  connect(url, _protocols, _options, id) {
    // Both systems send the server's own origin.
    const origin = url.replace(/^ws(s?:\/\/[^/]+).*/, 'http$1');
    const socket = new office.Socket(url, { origin })
      .on('open', () => emit('websocketOpen', { id, protocol: '' }))
      .on('message', data =>
        emit('websocketMessage', { id, type: 'text', data: String(data) }),
      )
      .on('error', ({ message }) => emit('websocketFailed', { id, message }))
      .on('close', code => emit('websocketClosed', { id, code, reason: '' }));
    sockets.set(id, socket);
  },
  send: (text, id) => sockets.get(id).send(text),
  close: (_code, _reason, id) => sockets.get(id).terminate(),
});
