import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { renderScreen } from '../../testing/render-screen';
import { DateTimeInput } from '.';

const { open } = DateTimePickerAndroid;

/** Answers the system's picker, which the app runs in UTC. */
function pick(name, wallTime) {
  const chosen = new Date(`${wallTime}Z`);
  fireEvent.press(screen.getByRole('button', { name }));
  if (Platform.OS === 'android') {
    act(() => open.mock.lastCall[0].onValueChange({}, chosen));
  } else {
    act(() =>
      screen.UNSAFE_getByType(DateTimePicker).props.onValueChange({}, chosen),
    );
    fireEvent.press(screen.getByRole('button', { name: 'Done' }));
  }
}

test("a date and a time make an instant in the company's time zone", () => {
  const onChange = jest.fn();
  renderScreen(<DateTimeInput label="Start" value="" onChange={onChange} />);
  pick(/Start: date/, '2027-02-08T03:00');
  expect(screen.getByText(/both a date and a time/)).toBeOnTheScreen();
  pick(/Start: time/, '2020-01-01T18:00');
  expect(onChange.mock.calls).toEqual([[''], ['2027-02-09T00:00:00.000Z']]);
});

test('moving the date across a clock change keeps the wall time', () => {
  const onChange = jest.fn();
  renderScreen(
    <DateTimeInput
      label="Start"
      value="2027-03-09T00:00:00Z"
      onChange={onChange}
    />,
  );
  expect(screen.getByText(/6:00\sPM/)).toBeOnTheScreen();
  pick(/Start: date/, '2027-03-15T18:00');
  expect(onChange).toHaveBeenCalledWith('2027-03-15T23:00:00.000Z');
});
