import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { FenceMap } from '.';

test("the platform's map is used on iOS, and never on Android without a key", () => {
  render(
    <FenceMap
      fences={[{ id: 'site', lat: 41.88, lng: -87.63, radiusM: 150 }]}
      positions={[{ id: 'me', lat: 41.888094, lng: -87.63, label: 'You' }]}
    />,
  );
  expect(screen.getByLabelText(/You: 900\sm from the site/)).toBeOnTheScreen();
  expect(screen.root.findAllByType('MapView')).toHaveLength(
    Platform.OS === 'ios' ? 1 : 0,
  );
});
