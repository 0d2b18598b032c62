import { setTimeout as sleep } from 'node:timers/promises';
import type { Random } from '../../bench/support/random';
import type { PunchType } from '../../core/contract/timeclock.contract';
import { toIso } from '../../core/rules/durations';
import { plainJpeg } from '../../server/testing/test-photo';
import type { KeptPhoto } from '../../src/services/storage/photo-store';
import { launchPhone } from '../support/simulated-phone';
import type { Cleaner } from './crew';
import type { Journal, Write } from './journal';
import { equipPhone } from './work-phone';

/** From clock-in to clock-out: two punches, twelve ticks, nine messages and two photos. */
export const WRITES_PER_ROUND = 25;
const MESSAGES_PER_ROUND = 9;
const FIRST_RETRY_MS = 50;
const LONGEST_BACKLOG = 12;
const APP_KILLED_ONE_WRITE_IN = 150;

export interface Conditions {
  rounds: number;
  random: Random;
  /** Ends the work early. */
  signal: AbortSignal;
  /** Settles when the cleaner may make the next write. */
  mayWrite(): Promise<void>;
}

export interface Worker {
  /** Gives the number of times that the app was killed, once its outbox is empty. */
  work(conditions: Conditions): Promise<number>;
  stop(): void;
}

/** Signs a cleaner's phone in, ready to work their shift. */
export async function readyWorker(
  serverUrl: string,
  { person, site, threadId, checklist, shiftId }: Cleaner,
  journal: Journal,
): Promise<Worker> {
  const userId = person.id;
  let phone = equipPhone(
    await launchPhone(serverUrl, { firstRetryMs: FIRST_RETRY_MS }),
    journal.acknowledge,
  );
  await phone.session.signInWithToken(person.token);
  let waiting: Write[] = [];

  function note(write: Write, photo?: KeptPhoto): void {
    const writes: Write[] = [write];
    if (photo) {
      const columns = { uploaderId: userId };
      writes.push({
        id: photo.id,
        table: 'photos',
        columns,
        holderId: write.id,
      });
    }
    journal.writes.push(...writes);
    waiting.push(...writes);
  }

  function inspect(): void {
    waiting = journal.checkWaiting(waiting, phone.disk);
    for (const { kind, id, refusal } of phone.outbox.items.get()) {
      if (refusal) {
        journal.violations.add(`Refused: ${kind} ${id}, ${refusal.code}`);
      }
    }
    for (const fault of phone.faults) {
      journal.violations.add(`The app reported a fault: ${fault}`);
    }
  }

  // No two of a person's acts share an instant, so their order is never in doubt.
  let lastAt = 0;
  const nextInstant = (): number => (lastAt = Math.max(Date.now(), lastAt + 1));

  function stepsOfRound(random: Random): (() => Promise<void>)[] {
    const takePhoto = async (): Promise<KeptPhoto> =>
      phone.takePhoto(await plainJpeg(`#${random.uuid().slice(0, 6)}`));
    const punch = (type: PunchType) => async () => {
      const at = nextInstant();
      const { id } = await phone.punch(type, site, { deviceTime: toIso(at) });
      const columns = { userId, type, at };
      note({ id, table: 'punches', columns });
    };
    const say = (hasPhoto: boolean) => async () => {
      const text = `Note ${random.uuid()}`;
      const photo = hasPhoto ? await takePhoto() : undefined;
      const id = await phone.sendMessage(threadId, { text, photo });
      const columns = { senderId: userId, threadId, text };
      note({ id, table: 'messages', columns }, photo);
    };
    const areas = [checklist.lobby, checklist.restroom];
    const chores = checklist.template.items.flatMap((item, at) => {
      const tick = async (): Promise<void> => {
        const doneAt = nextInstant();
        const ticked = { shiftId, itemId: item.id };
        const photo = at === 1 ? await takePhoto() : undefined;
        const scannedCode = item.qrRequired
          ? areas.find(({ id }) => id === item.areaId)?.qrCode
          : undefined;
        const id = await phone.tick(
          { ...ticked, scannedCode, doneAt: toIso(doneAt) },
          photo,
        );
        const columns = { ...ticked, userId, doneAt };
        note({ id, table: 'checklistRuns', columns }, photo);
      };
      return at < MESSAGES_PER_ROUND ? [tick, say(at === 5)] : [tick];
    });
    return [punch('in'), ...chores, punch('out')];
  }

  return {
    async work({ rounds, random, signal, mayWrite }) {
      const untilBacklog = async (most: number): Promise<void> => {
        for (inspect(); phone.waitingCount() > most; inspect()) {
          await sleep(20, null, { signal });
        }
      };
      let appKills = 0;
      const steps = Array.from({ length: rounds }, () => stepsOfRound(random));
      for (const step of steps.flat()) {
        await mayWrite();
        await step();
        if (random.below(APP_KILLED_ONE_WRITE_IN) === 0) {
          inspect();
          phone = equipPhone(await phone.relaunch(), journal.acknowledge);
          appKills += 1;
        }
        // With nothing waiting, the next write is live; otherwise it is queued.
        await untilBacklog(random.below(4) === 0 ? 0 : LONGEST_BACKLOG);
      }
      await untilBacklog(0);
      return appKills;
    },
    stop: () => phone.kill(),
  };
}
