import { reasonIn, standardReasons } from './standard-reasons';

test.each(Object.values(standardReasons))(
  '“$en” reads in either language, whoever gave it',
  ({ en, es }) => {
    expect([reasonIn('es', en), reasonIn('en', es)]).toEqual([es, en]);
  },
);

test.each([
  ['Travel from: Tower $1: East', 'Traslado desde: Tower $1: East'],
  ['Not worked, says the guard', 'Not worked, says the guard'],
  ['Left at 9:30', 'Left at 9:30'],
])('“%s” reads as “%s”', (stored, shown) => {
  expect(reasonIn('es', stored)).toBe(shown);
});
