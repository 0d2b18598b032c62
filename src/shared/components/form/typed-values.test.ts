import { array, number } from 'yup';
import {
  decimal,
  emailAddress,
  filledText,
  reference,
  shape,
  text,
} from '../../../../core/contract/fields';
import { checkTypedValues } from './typed-values';

const schema = shape({
  name: filledText(),
  note: text(),
  email: emailAddress().nullable(),
  rate: decimal(4),
  siteId: reference(),
  memberIds: array(reference().required()),
  areas: array(shape({ sqft: number().integer().min(1).required() })),
});

const faults = checked =>
  checked.refusals.map(({ code, details }) => `${details.field} ${code}`);

test('typed text and picked options become the body, without form-only values', () => {
  const typed = {
    name: ' Lobby ',
    rate: '0,05',
    siteId: { id: 's1', label: 'Lakeside' },
    memberIds: [{ id: 'u1', label: 'Ana' }],
    areas: [{ sqft: '1,000', rowKey: 1 }],
    position: 'not in the body',
  };
  expect(checkTypedValues(schema, typed).value).toStrictEqual({
    name: 'Lobby',
    rate: '0.05',
    siteId: 's1',
    memberIds: ['u1'],
    areas: [{ sqft: 1000 }],
  });
});

test('a field left blank is left out', () => {
  const blank = { name: '', note: '', rate: ' ', siteId: null };
  expect(checkTypedValues(schema, blank, blank).value).toStrictEqual({});
});

test('a field that was emptied is cleared, or refused where it cannot be', () => {
  const before = { name: 'Lobby', note: 'Old', email: 'a@b.co', rate: '1' };
  expect(
    checkTypedValues(schema, { note: '', email: '' }, before).value,
  ).toStrictEqual({
    note: '',
    email: null,
  });
  expect(
    faults(checkTypedValues(schema, { name: '', rate: '' }, before)).sort(),
  ).toEqual(['name required', 'rate required']);
});

test('unreadable text is named before the rules that it then breaks', () => {
  const checked = checkTypedValues(schema, {
    areas: [{ sqft: '5' }, { sqft: 'big' }],
  });
  expect(faults(checked)[0]).toBe('areas[1].sqft not_a_number');
});
