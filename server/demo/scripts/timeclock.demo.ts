import { timeReviewRoutes } from '../../../core/contract/time-review.contract';
import type { Site } from '../../../core/contract/sites.contract';
import {
  HOUR_MS,
  MINUTE_MS,
  SECOND_MS,
  toIso,
  type Span,
} from '../../../core/rules/durations';
import type { Person } from '../../client/signed-in-user';
import { demoPhone, type DemoPhone } from '../demo-phone';
import type { DemoScript, DemoStage } from '../demo-stage';

/** One shift, with the times at which the cleaner really came and left. */
interface Night extends Span {
  stage: DemoStage;
  person: Person;
  site: Site;
  phone: DemoPhone;
}

type Story = (night: Night) => void;

const minutes = (count: number): number => count * MINUTE_MS;

function ordinary({ phone, start, end }: Night): string {
  const entryId = phone.punch('in', start);
  phone.punch('out', end);
  return entryId;
}

const forgotToClockOut: Story = ({ phone, start }) => phone.punch('in', start);
const didNotCome: Story = () => {};
const cameLate: Story = night =>
  ordinary({ ...night, start: night.start + minutes(24) });
const leftEarly: Story = night =>
  ordinary({ ...night, end: night.end - minutes(40) });
const lostTheClockIn: Story = ({ phone, end }) =>
  phone.queue('out', end, end + minutes(2));

const hadNoSignal: Story = ({ phone, start, end }) => {
  phone.queue('in', start, end + minutes(25));
  phone.queue('out', end, end + minutes(25));
};

const clockedOutOnTheBus: Story = ({ phone, site, start, end }) => {
  phone.punch('in', start);
  phone.queue('out', end, end + minutes(5), { lat: site.lat + 0.0037 });
};

const hadAWrongClock: Story = ({ phone, start, end }) => {
  const anHourFast = (at: number): object => ({
    deviceTime: toIso(at + HOUR_MS),
    sentAt: toIso(at + HOUR_MS),
  });
  phone.punch('in', start, anHourFast(start));
  phone.punch('out', end, anHourFast(end));
};

const fakedTheLocation: Story = ({
  phone,
  stage,
  person,
  site,
  start,
  end,
}) => {
  const elsewhere = demoPhone(
    stage,
    person,
    site === stage.sites.clinic ? stage.sites.lawOffice : stage.sites.clinic,
  );
  elsewhere.punch('in', start - HOUR_MS);
  elsewhere.punch('out', start - 30 * SECOND_MS);
  phone.punch('in', start, { mocked: true });
  phone.punch('out', end);
};

const gotNoLocation: Story = ({ phone, site, start, end }) => {
  phone.claim(start, {
    kind: 'no_location',
    siteId: site.id,
    start: toIso(start),
    reason: 'No GPS in the basement entrance.',
  });
  phone.punch('out', end);
};

const reportedForgetting: Story = ({ phone, start, end }) => {
  const entryId = phone.punch('in', start);
  phone.claim(end + 3 * HOUR_MS, {
    kind: 'forgot_out',
    entryId,
    end: toIso(end),
    reason: 'Salí corriendo por el autobús y olvidé marcar.',
  });
};

const hadAFlatBattery: Story = ({ phone, site, start, end }) =>
  phone.claim(end + 2 * HOUR_MS, {
    kind: 'not_punched',
    siteId: site.id,
    start: toIso(start),
    end: toIso(end),
    reason: 'My phone was dead. The guard signed me in.',
  });

const disputedTheStart: Story = night =>
  night.phone.claim(night.end + HOUR_MS, {
    kind: 'dispute',
    entryId: ordinary(night),
    start: toIso(night.start - minutes(20)),
    reason:
      'I was there 20 minutes earlier, waiting for security to let me in.',
  });

const syncedAfterAManualEntry: Story = ({
  stage,
  phone,
  person,
  site,
  start,
  end,
}) => {
  const body = {
    userId: person.id,
    siteId: site.id,
    start: toIso(start),
    end: toIso(end - minutes(30)),
    reason: 'No punches. Hours from the guard’s log.',
  };
  stage.at(end + 3 * HOUR_MS, () =>
    stage.supervisor.call(timeReviewRoutes.addTimeEntry, { body }),
  );
  phone.queue('in', start, end + 6 * HOUR_MS);
  phone.queue('out', end, end + 6 * HOUR_MS);
};

const lentThePhone: Story = night => {
  const { stage, site, person, start, end } = night;
  const friend = demoPhone(stage, stage.cleaners.rosa, site);
  ordinary(night);
  friend.punch('in', start + minutes(1), { deviceId: person.id });
  friend.punch('out', end + minutes(1), { deviceId: person.id });
};

const wasCorrected: Story = night => {
  const params = { id: ordinary(night) };
  const body = {
    start: toIso(night.start - minutes(15)),
    reason: 'You came early to meet the carpet crew.',
    approve: true,
  };
  night.stage.at(night.end + 9 * HOUR_MS, () =>
    night.stage.admin.call(timeReviewRoutes.correctTimeEntry, { params, body }),
  );
};

/** What happened on each cleaner's last few shifts, latest first. */
const stories: Partial<Record<keyof DemoStage['cleaners'], Story[]>> = {
  maria: [wasCorrected],
  agnieszka: [forgotToClockOut, gotNoLocation, hadNoSignal, disputedTheStart],
  zoe: [
    cameLate,
    clockedOutOnTheBus,
    syncedAfterAManualEntry,
    fakedTheLocation,
  ],
  darnell: [leftEarly, lostTheClockIn, ordinary, hadAWrongClock],
  linh: [didNotCome, hadAFlatBattery],
  samuel: [lentThePhone],
  rosa: [reportedForgetting],
};

export const timeclockDemo: DemoScript = async stage => {
  const { now, shifts } = stage;
  for (const [key, person] of Object.entries(stage.cleaners)) {
    const untold = [...(stories[key as keyof typeof stories] ?? [])];
    for (const [index, shift] of shifts
      .filter(({ userId }) => userId === person.id)
      .reverse()
      .entries()) {
      const [start, end] = [Date.parse(shift.start), Date.parse(shift.end)];
      const site = Object.values(stage.sites).find(
        ({ id }) => id === shift.siteId,
      );
      const isLeftToTheVisitor = key === 'maria' && end > now;
      if (site && !isLeftToTheVisitor) {
        const mayGoWrong =
          start < now - 17 * HOUR_MS && start > stage.localTime(-7, '00:00');
        const story = (mayGoWrong && untold.shift()) || ordinary;
        const drift = (salt: number): number =>
          ((index * 131 + salt * 71 + key.length * 53) % 420) * SECOND_MS;
        story({
          stage,
          person,
          site,
          phone: demoPhone(stage, person, site),
          start: start - drift(1),
          end: end + drift(2),
        });
      }
    }
  }
};
