import { act, fireEvent, screen } from '@testing-library/react-native';
import { sitesRoutes } from '../../../../core/contract/sites.contract';
import { readPosition } from '../../../../core/rules/typed-position';
import { renderScreen } from '../../testing/render-screen';
import { SelectField } from '../pickers';
import { FormPage, TextField, useRouteForm } from '.';

function SiteForm({ onSubmit, onSaved }) {
  const form = useRouteForm({
    schema: sitesRoutes.createSite.body,
    values: {
      name: '',
      customerId: null,
      position: '41.88, -87.63',
      radiusM: '150',
    },
    toBody: values => ({
      ...values,
      address: '1 Main St',
      ...readPosition(values.position),
    }),
    fieldOf: { lat: 'position' },
    onSubmit,
    onSaved,
  });
  return (
    <FormPage form={form}>
      <TextField form={form} name="name" label="Name" />
      <SelectField
        form={form}
        name="customerId"
        label="Customer"
        options={[{ id: 'c1', label: 'Acme' }]}
      />
      <TextField form={form} name="position" label="Position" />
      <TextField form={form} name="radiusM" kind="whole" label="Radius" />
    </FormPage>
  );
}

const press = (name, role = 'button') =>
  act(async () => fireEvent.press(screen.getByRole(role, { name })));
const type = (label, text) =>
  act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
const noteOf = label => screen.getByLabelText(label).props.accessibilityHint;

async function fillIn() {
  await type('Name', ' Lakeside ');
  await press('Customer');
  await press('Acme', 'radio');
}

test("the route's rules show beside their fields, and go as they are met", async () => {
  const onSubmit = jest.fn();
  renderScreen(<SiteForm onSubmit={onSubmit} />);
  await type('Radius', '1,000');
  await press('Save');
  expect(noteOf('Name')).toBe('This is required.');
  expect(noteOf('Radius')).toBe('This must be 500 or less.');
  expect(onSubmit).not.toHaveBeenCalled();

  await type('Radius', '200');
  expect(noteOf('Radius')).toBeUndefined();
});

test('Enter and two taps send the body once', async () => {
  const onSubmit = jest.fn();
  renderScreen(<SiteForm onSubmit={onSubmit} />);
  await fillIn();
  await act(async () => {
    fireEvent(screen.getByLabelText('Name'), 'submitEditing');
    fireEvent.press(screen.getByRole('button', { name: 'Save' }));
    fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  });
  expect(onSubmit.mock.calls.map(([body]) => body)).toEqual([
    {
      name: 'Lakeside',
      customerId: 'c1',
      address: '1 Main St',
      lat: 41.88,
      lng: -87.63,
      radiusM: 150,
    },
  ]);
});

test('a refused save says why, keeps what was typed and can be tried again', async () => {
  const onSaved = jest.fn();
  const onSubmit = jest
    .fn()
    .mockRejectedValueOnce({
      code: 'too_large',
      details: { field: 'lat', max: 40 },
    })
    .mockRejectedValueOnce({ code: 'unreachable' })
    .mockResolvedValue('the site');
  renderScreen(<SiteForm onSubmit={onSubmit} onSaved={onSaved} />);
  await fillIn();

  await press('Save');
  expect(noteOf('Position')).toBe('This must be 40 or less.');
  await press('Save');
  expect(screen.getByRole('alert')).toHaveTextContent(/needs a connection/);
  expect(screen.getByLabelText('Name')).toHaveDisplayValue(' Lakeside ');
  await press('Save');
  expect(onSaved.mock.calls).toEqual([['the site', false]]);
  expect(screen.queryByRole('alert')).toBeNull();
});

test('leaving with changes asks first', async () => {
  const { navigation } = renderScreen(<SiteForm />);
  await type('Name', 'Lakeside');
  await act(async () => navigation.goBack());
  await press('Keep editing');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Lakeside');

  await act(async () => navigation.goBack());
  await press('Discard');
  expect(navigation.getCurrentRoute().name).toBe('Below');
});

test('leaving after a save does not ask', async () => {
  const { navigation } = renderScreen(
    <SiteForm onSubmit={jest.fn()} onSaved={() => navigation.goBack()} />,
  );
  await fillIn();
  await press('Save');
  expect(navigation.getCurrentRoute().name).toBe('Below');
});
