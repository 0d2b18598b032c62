/** @jest-environment ./e2e/phone/environment.js */
import { launchAs, press, radio, regainSignal, see, type } from './phone';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { checklistsRoutes } from '../../core/contract/checklists.contract';
import { timeReviewRoutes } from '../../core/contract/time-review.contract';
import { timeclockRoutes } from '../../core/contract/timeclock.contract';
import { addDays } from '../../core/rules/dates';
import { HOUR_MS, toIso } from '../../core/rules/durations';
import { instantAt, wallTimeOf } from '../../core/rules/workdays';
import { device } from '../../src/testing/device';

let server;
let company;
beforeEach(async () => {
  server = await office.startTestServer();
  company = await server.newCompany();
});
afterEach(() => server.close());

const addShiftNow = () => company.addShift(Date.now(), Date.now() + HOUR_MS);

/** Waits until the server holds this. */
const expectStored = (read, expected) =>
  waitFor(async () => expect(await read()).toMatchObject(expected));

async function pickTime(label, time) {
  const chosen = new Date(`2027-01-01T${time}:00Z`);
  await press(new RegExp(`^${label}`));
  if (Platform.OS === 'android') {
    const [{ onValueChange }] = DateTimePickerAndroid.open.mock.lastCall;
    act(() => onValueChange({}, chosen));
  } else {
    const picker = await waitFor(() =>
      screen.UNSAFE_getByType('DateTimePicker'),
    );
    fireEvent(picker, 'valueChange', {}, chosen);
    await press('Done');
  }
}

test('a cleaner clocks in only at the site, and out with no signal', async () => {
  const { site, staff, admin } = company;
  const shift = await addShiftNow();
  const punches = async () =>
    (await admin.call(timeclockRoutes.listPunches, { query: {} })).items;
  device.moveTo({ lat: site.lat + 0.01, lng: site.lng });
  await launchAs(server, staff);

  await press('Clock In');
  await see('You are 1.1 km from Acme Tower');
  device.moveTo(site);
  await press('Try again');
  await expectStored(punches, [{ type: 'in', shiftId: shift.id }]);

  radio.turnOff();
  await press('Clock Out');
  await see(/1 item is waiting/);
  await regainSignal();
  await expectStored(punches, [{ type: 'out', queued: true }, { type: 'in' }]);
});

test('a cleaner scans the right label, ticks with a photo and skips an item', async () => {
  const { site, staff, admin } = company;
  const { lobby, restroom } = await office.addChecklist(company, () => [
    { id: 'bins', text: 'Empty the bins', photoRequired: true },
  ]);
  const shift = await addShiftNow();
  device.moveTo(site);
  await launchAs(server, staff);
  await press('Clock In');
  await press('Open checklist');

  await press(/^Mop the floor/, 'checkbox');
  await screen.findByTestId('camera');
  device.showCode(restroom.qrCode);
  await see(/Wrong area code/);
  device.showCode(lobby.qrCode);
  await screen.findByRole('checkbox', { name: /^Mop the/, checked: true });

  await press(/^Empty the bins/, 'checkbox');
  await press('Take photo');
  await press('More for Lock the doors');
  await press(/Couldn.t do this/);
  await press('Room locked', 'radio');
  await press('Skip item');

  await expectStored(
    async () => {
      const { visitId } = await admin.call(checklistsRoutes.getChecklist, {
        params: { id: shift.id },
      });
      return admin.call(checklistsRoutes.getVisit, { params: { id: visitId } });
    },
    {
      ticks: [
        { itemId: 'mop', scannedAt: expect.any(String) },
        { itemId: 'bins', photoUrl: expect.any(String) },
        { itemId: 'lock', outcome: 'skipped', reason: 'Room locked' },
      ],
    },
  );
});

test('a cleaner hears from a client at once, and answers with a photo, an edit and no signal', async () => {
  const { staff, client } = company;
  await addShiftNow();
  await launchAs(server, staff);
  await press(/^Messages/, 'tab');
  await see('No conversations yet');

  const thread = await office.startThread(client, staff);
  const messages = () => office.messagesIn(client, thread, { after: '0' });
  await office.say(client, thread, 'The lobby floor is wet');
  await press(/The lobby floor is wet/);
  await press('Message options');
  await press('Reply');
  await press('Take a photo');
  await screen.findByRole('button', { name: /^Remove photo/ });
  await type('Message', 'It is dyr now');
  await press('Send');
  fireEvent(await see(/· Sent$/), 'longPress');
  await press('Edit');
  fireEvent.changeText(await screen.findByDisplayValue(/dyr/), 'It is dry now');
  await press('Save');
  await see(/Edited/i);

  radio.turnOff();
  await type('Message', 'I put a sign out');
  await press('Send');
  await see(/Waiting$/);
  await office.say(client, thread, 'Thank you');
  await regainSignal();
  await see('Thank you');
  await expectStored(messages, [
    { seq: 1 },
    {
      text: 'It is dry now',
      replyTo: { seq: 1 },
      photoUrl: expect.any(String),
    },
    { text: 'Thank you' },
    { text: 'I put a sign out' },
  ]);
});

test('a manager approves a late entry, then corrects its end', async () => {
  const { staff, site, manager } = company;
  const zone = 'America/Chicago';
  const now = Date.now();
  const day = addDays(wallTimeOf(now, zone).date, -2);
  const at = time => instantAt(day, time, zone);
  await company.addShift(at('18:00'), at('22:00'));
  await office.punchAt(server, staff, 'in', site, at('18:25'));
  const out = await office.punchAt(server, staff, 'out', site, at('22:00'));
  server.clock.set(now);
  const entry = () =>
    manager.call(timeReviewRoutes.getTimeEntry, {
      params: { id: out.entryId },
    });
  await launchAs(server, manager);

  await press(/^More/, 'tab');
  await press(/Needs review/);
  await press('Approve');
  await expectStored(entry, { status: 'approved' });

  await press(/All/, 'tab');
  await press(/Sam Cleaner/);
  await press('Correct');
  await pickTime('End: time', '22:30');
  await type('Reason', 'Stayed to strip the lobby floor');
  await press('Save and approve');
  await see('Replaced');
  await expectStored(entry, { status: 'approved', end: toIso(at('22:30')) });
});
