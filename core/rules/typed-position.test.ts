import { readPosition } from './typed-position';

test.each([
  '41.88, -87.63',
  '41.88,-87.63',
  ' (41.88  −87.63) ',
  '41,88; -87,63',
  '41,88, -87,63',
  '41.88° N, 87.63° W',
  '41.88N 87.63O',
  'N 41.88 W 87.63',
  `41°52'48.0"N 87°37'48.0"W`,
  '41° 52.8′ N, 87° 37.8′ W',
  'geo:41.88,-87.63',
  'https://www.google.com/maps/@41.88,-87.63,17z',
  'https://www.google.com/maps/place/Loop/@41.9,-87.7,14z/data=!3d41.88!4d-87.63',
  'https://maps.apple.com/?ll=41.88%2C-87.63&q=Office',
  'https://www.openstreetmap.org/#map=17/41.88/-87.63',
])('reads %p', typed => {
  expect(readPosition(typed)).toEqual({ lat: 41.88, lng: -87.63 });
});

test.each([
  '41.88',
  '41,88',
  '91, 10',
  '41, 181',
  `41°61'N 87°W`,
  '233 S Wacker Dr',
  'https://maps.app.goo.gl/abc',
])('refuses %p', typed => {
  expect(() => readPosition(typed, 'where')).toThrow(
    expect.objectContaining({
      code: 'not_a_position',
      details: { field: 'where' },
    }),
  );
});
