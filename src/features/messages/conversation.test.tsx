import { QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { messagesRoutes as routes } from '../../../core/contract/messages.contract';
import { plainMessage } from '../../../core/rules/messages';
import { queryClient } from '../../services/cache';
import { signInToScriptedServer } from '../../services/data-layer/testing/scripted-app';
import { session } from '../../services/session';
import { renderScreen } from '../../shared/testing/render-screen';
import { device } from '../../testing/device';
import { ConversationPane } from './components/conversation/ConversationPane';

const patiently = { timeout: 15_000 };
const press = async name => {
  const button = await screen.findByRole('button', { name }, patiently);
  await act(async () => fireEvent.press(button));
};

test('on a phone, a thread is read, a link opens, and a quoted reply with a photo waits offline', async () => {
  const server = await signInToScriptedServer();
  const { me } = session.getState();
  const question = {
    ...plainMessage,
    id: 'question',
    threadId: 'thread',
    seq: 1,
    rev: 1,
    senderId: 'morgan',
    senderName: 'Morgan',
    senderRole: 'manager',
    text: 'See www.example.com',
    sentAt: '2027-02-08T18:00:00.000Z',
  };
  const members = [me, { id: 'morgan', name: 'Morgan', role: 'manager' }].map(
    person => ({ ...person, readSeq: 0, joinedSeq: 0 }),
  );
  const thread = {
    id: 'thread',
    kind: 'direct',
    name: null,
    members,
    formerNames: [],
    lastMessage: question,
    isMember: true,
    readSeq: 0,
    unreadCount: 1,
  };
  server.answer(routes.getThread, () => thread);
  server.answer(routes.markRead, ({ body }) =>
    Object.assign(thread, { readSeq: body.seq }),
  );
  server.answer(routes.listMessages, () => ({
    items: [question],
    nextCursor: null,
    rev: 1,
    lastSeq: 1,
  }));
  renderScreen(
    <QueryClientProvider client={queryClient}>
      <ConversationPane threadId="thread" />
    </QueryClientProvider>,
  );

  await screen.findByText('New messages', {}, patiently);
  await waitFor(() => expect(thread.readSeq).toBe(1));
  jest.mocked(Linking.openURL).mockResolvedValue(undefined);
  fireEvent.press(screen.getByRole('link'));
  expect(Linking.openURL).toHaveBeenCalledWith('https://www.example.com');

  server.isReachable = false;
  fireEvent(screen.getByText(/^See/), 'longPress');
  await press('Reply');
  device.nextPhotos(1);
  await press('Take a photo');
  await screen.findByRole('button', { name: /^Remove photo/ });
  const box = screen.getByLabelText('Message');
  fireEvent.changeText(box, 'x'.repeat(4_002));
  expect(screen.getByText(/Too long by 2\./)).toBeTruthy();
  expect(
    screen.getByRole('button', { name: 'Send', disabled: true }),
  ).toBeTruthy();
  fireEvent.changeText(box, 'Like this?');
  await press('Send');

  await screen.findByText(/Waiting$/);
  expect(screen.getByText('Like this?')).toBeTruthy();
  expect(screen.getAllByText(/^See/)).toHaveLength(2);
  expect(
    screen.getByRole('button', { name: `Photo from ${me.name}` }),
  ).toBeTruthy();
  expect(box.props.value).toBe('');
});
