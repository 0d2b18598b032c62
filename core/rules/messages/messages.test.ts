import {
  plainMessage,
  previewOf,
  readersOf,
  tallyAcknowledgements,
  titleOf,
} from '.';

const member = (id, role, readSeq = 0, joinedSeq = 0) => ({
  id,
  name: id,
  role,
  readSeq,
  joinedSeq,
});
const reader = language => ({ language, formatInstant: instant => instant });

test.each([
  [{ phrase: 'locked_out' }, "I'm locked out", 'No puedo entrar, está cerrado'],
  [{ phrase: 'from_a_newer_server', text: 'Hi' }, 'Hi', 'Hi'],
  [
    { text: 'Door\nB', notice: { spanishText: 'Puerta B' } },
    'Door B',
    'Puerta B',
  ],
  [{ photoUrl: '/photos/1' }, 'Photo', 'Foto'],
])('%j is shown in each language', (content, ...wordings) => {
  const message = { ...plainMessage, text: '', ...content };
  expect(
    ['en', 'es'].map(language => previewOf(message, reader(language))),
  ).toEqual(wordings);
});

test('someone who joined after a message is not said to have read it', () => {
  const members = [
    member('a', 'staff', 2),
    member('b', 'staff', 2),
    member('c', 'staff', 1),
    member('d', 'staff', 2, 2),
  ];
  expect(readersOf({ seq: 2, senderId: 'a' }, { members })).toEqual([
    members[1],
  ]);
});

test("a crew's notice waits on its staff, and a company thread is named for the other side", () => {
  const members = [
    member('a', 'manager'),
    member('b', 'manager'),
    member('c', 'staff'),
  ];
  const notice = {
    spanishText: null,
    asksAcknowledgement: true,
    acknowledgements: [],
  };
  expect(
    tallyAcknowledgements({ senderId: 'a', notice }, { kind: 'crew', members })
      .missing,
  ).toEqual([members[2]]);

  const thread = {
    kind: 'company',
    name: null,
    formerNames: [],
    members: [members[0], members[1], member('d', 'client')],
  };
  expect(
    titleOf(thread, { id: 'a', role: 'manager', language: 'en' }, 'Brightway'),
  ).toBe('d');
  expect(
    titleOf(thread, { id: 'd', role: 'client', language: 'en' }, 'Brightway'),
  ).toBe('Brightway');
});
