import {
  fireEvent,
  render,
  screen,
  userEvent,
} from '@testing-library/react-native';
import { Linking } from 'react-native';
import { device } from '../../../testing/device';
import { QrScanner } from '.';

test('thirty frames of one label and thirty of another are two scans', async () => {
  const onCode = jest.fn();
  render(<QrScanner onCode={onCode} />);
  await screen.findByText('Point the camera at the label');
  for (let frame = 0; frame < 60; frame++) {
    device.showCode(frame < 30 ? 'area B' : 'area A');
  }
  expect(onCode.mock.calls).toEqual([['area B'], ['area A']]);
});

test('the flashlight button lights the torch', async () => {
  render(<QrScanner onCode={jest.fn()} />);
  await userEvent.press(await screen.findByLabelText('Turn the flashlight on'));
  expect(screen.getByTestId('camera')).toHaveProp('torchMode', 'on');
});

test('an overtaken flashlight request leaves the camera on, and a real fault does not', async () => {
  render(<QrScanner onCode={jest.fn()} />);
  const camera = await screen.findByTestId('camera');
  const overtaken =
    'androidx.camera.core.CameraControl$OperationCanceledException: Camera is not active.';
  fireEvent(camera, 'error', new Error(overtaken));
  expect(screen.getByTestId('camera')).toBeOnTheScreen();
  fireEvent(camera, 'error', new Error('Camera is in use'));
  expect(screen.queryByTestId('camera')).toBeNull();
});

test('a refused camera is explained, with a way to Settings', async () => {
  device.denyCamera();
  render(<QrScanner onCode={jest.fn()} />);
  await userEvent.press(await screen.findByLabelText('Open Settings'));
  expect(screen.getByText('The camera is not allowed')).toBeOnTheScreen();
  expect(Linking.openSettings).toHaveBeenCalled();
});

test('a device without a camera says so', async () => {
  device.removeCamera();
  render(<QrScanner onCode={jest.fn()} />);
  expect(await screen.findByText('No camera found')).toBeOnTheScreen();
});
