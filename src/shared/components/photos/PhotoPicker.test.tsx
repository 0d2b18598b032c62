import { render, screen, userEvent } from '@testing-library/react-native';
import { useState } from 'react';
import { device } from '../../../testing/device';
import { PhotoPicker } from '.';

function Form() {
  const [photos, setPhotos] = useState([]);
  return (
    <PhotoPicker label="Photos" photos={photos} onChange={setPhotos} max={4} />
  );
}

const press = async label =>
  userEvent.press(await screen.findByLabelText(label));

test('photos are added up to the maximum, viewed and removed', async () => {
  render(<Form />);
  device.nextPhotos(6);
  await press('Choose photo');
  expect(await screen.findByText('4 of 4')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Take photo')).toBeNull();

  await press('Open photo 4 of 4');
  await press('Next photo');
  expect(screen.getByText('Photo 1 of 4')).toBeOnTheScreen();
  await press('Close');

  await press('Remove photo 2');
  expect(screen.getByText('3 of 4')).toBeOnTheScreen();
});

test('a refused camera is explained, and the library still works', async () => {
  render(<Form />);
  device.denyCamera();
  await press('Take photo');
  expect(await screen.findByText(/camera is not allowed/)).toBeOnTheScreen();
  await press('Choose photo');
  expect(await screen.findByText('1 of 4')).toBeOnTheScreen();
});
