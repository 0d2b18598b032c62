import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { Modal, Platform } from 'react-native';
import { renderScreen } from '../../testing/render-screen';
import { askReason, chooseOne, confirm, Dialog } from '.';

const press = name =>
  act(async () => fireEvent.press(screen.getByRole('button', { name })));

function ask(question) {
  let answer;
  act(() => {
    answer = question();
  });
  return answer;
}

test.each([
  ['Confirm', true],
  ['Cancel', false],
  ['Close', false],
])('%s answers %p', async (button, expected) => {
  renderScreen(null);
  const answer = ask(() => confirm({ title: 'Void it?' }));
  await press(button);
  expect(await answer).toBe(expected);
  expect(screen.queryByText('Void it?')).toBeNull();
});

test('a double tap asks once', async () => {
  renderScreen(null);
  const answers = [1, 2].map(() => ask(() => confirm({ title: 'Void it?' })));
  await press('Confirm');
  expect(await Promise.all(answers)).toEqual([true, false]);
});

test('a reason is required, and outlives a stray tap and a refusal', async () => {
  const action = jest.fn().mockRejectedValueOnce({ code: 'unreachable' });
  renderScreen(null);
  const answer = ask(() => askReason({ title: 'Void it?', action }));
  await press('Confirm');
  expect(screen.getByRole('alert')).toHaveTextContent(/required/);

  fireEvent.changeText(screen.getByLabelText('Reason'), ' Duplicate ');
  fireEvent(screen.getByTestId('dialog-backdrop'), 'responderRelease');
  await press('Confirm');
  expect(screen.getByRole('alert')).toHaveTextContent(/needs a connection/);
  await press('Confirm');
  expect(await answer).toBe('Duplicate');
  expect(action.mock.calls).toEqual([['Duplicate'], ['Duplicate']]);
});

test('a question asked from an open dialog shows once, inside it', async () => {
  renderScreen(<Dialog title="Shift" onClose={jest.fn()} />);
  const dialog = screen.UNSAFE_getByType(Modal);
  const answer = ask(() =>
    chooseOne({
      title: 'Delete which?',
      choices: [{ value: 'one', label: 'This shift' }],
    }),
  );
  expect(within(dialog).getByText('Delete which?')).toBeOnTheScreen();
  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(
    Platform.OS === 'ios' ? 1 : 2,
  );
  await press('This shift');
  expect(await answer).toBe('one');
});
