import { act, render } from '@testing-library/react-native';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';
import { renderScreen } from '../testing/render-screen';
import { Dialog } from './dialog';
import { PhotoGestures } from './photos/PhotoGestures';

async function drag(testID, by, ending) {
  const gesture = createGestureController(testID);
  await act(async () => {
    gesture.begin();
    gesture.activate();
    gesture.update(by);
    gesture[ending](by);
  });
}

test('a sheet closes when it is dragged down and let go, not when the system takes the touch', async () => {
  const onClose = jest.fn();
  renderScreen(<Dialog title="Shift" onClose={onClose} />);
  await drag('sheet-drag', { translationY: 20 }, 'end');
  await drag('sheet-drag', { translationY: 200 }, 'cancel');
  expect(onClose).not.toHaveBeenCalled();
  await drag('sheet-drag', { translationY: 200 }, 'end');
  expect(onClose).toHaveBeenCalledTimes(1);
});

test.each([
  ['end', [[1]]],
  ['cancel', []],
])('a swipe on a photo that ends in %p steps by %p', async (ending, steps) => {
  const onStep = jest.fn();
  render(<PhotoGestures onStep={onStep} />);
  await drag('photo-drag', { translationX: -100 }, ending);
  expect(onStep.mock.calls).toEqual(steps);
});
