import fc from 'fast-check';
import { unreachable } from '../api/api-error';
import { createMemoryDisk } from '../data-layer/testing/memory-device';
import {
  createScriptedServer,
  refusal,
} from '../data-layer/testing/scripted-server';
import { launch, noteRoute } from '../data-layer/testing/test-app';

const lane = fc.constantFrom('a', 'b', 'c');
const step = fc.oneof(
  {
    weight: 5,
    arbitrary: fc.record({
      act: fc.constant('write'),
      lane,
      afterLanes: fc.array(lane, { maxLength: 1 }),
    }),
  },
  {
    weight: 3,
    arbitrary: fc.record({ act: fc.constant('wait'), ms: fc.nat(3_000) }),
  },
  // A kill after so many microtasks lands between any two operations on the disk.
  {
    weight: 2,
    arbitrary: fc.record({ act: fc.constant('kill'), ticks: fc.nat(60) }),
  },
  fc.record({ act: fc.constant('toggleNetwork') }),
  fc.record({
    act: fc.constant('signIn'),
    person: fc.constantFrom('rosa', 'omar'),
  }),
);
const fate = fc.constantFrom(
  'stored',
  'stored',
  'slow',
  'replyLost',
  'dropped',
  'server_fault',
  'too_many_requests',
  'subscription_required',
  'signed_out',
  'forbidden',
);

test('whatever fails, each write is stored as its author, in order, or shown as refused', async () => {
  jest.useFakeTimers({ now: 0 });
  const property = fc.asyncProperty(
    fc.array(step, { maxLength: 40, size: 'max' }),
    fc.array(fate, { maxLength: 30, size: 'max' }),
    async (steps, plannedFates) => {
      jest.clearAllTimers();
      const fates = [...plannedFates];
      const server = createScriptedServer();
      const disk = createMemoryDisk();
      const written = [];
      const authorOfStored = new Map();
      const answered = [];
      const liveAttempts = [];

      server.answer(noteRoute, async ({ body, token }) => {
        const next = fates.shift() ?? 'stored';
        if (!body.queued) {
          liveAttempts.push(body.id);
        }
        if (next === 'dropped') {
          throw unreachable();
        }
        if (['stored', 'slow', 'replyLost'].includes(next)) {
          authorOfStored.set(body.id, token);
          answered.push(body.id);
          if (next === 'slow') {
            await new Promise(resolve => setTimeout(resolve, 2_000));
          }
          return next === 'replyLost'
            ? Promise.reject(unreachable())
            : { id: body.id };
        }
        if (next === 'forbidden') {
          answered.push(body.id);
        }
        throw refusal(next);
      });

      let app = await launch(server, disk);
      await app.session.signInWithToken('rosa');
      for (const { act, ...details } of steps) {
        const author = app.session.getState().me?.id;
        if (act === 'write' && author) {
          const id = String(written.length);
          await app.notes.enqueue(
            { body: { id } },
            { ...details, display: null },
          );
          written.push({ id, author, ...details });
        } else if (act === 'wait') {
          await jest.advanceTimersByTimeAsync(details.ms);
        } else if (act === 'kill') {
          for (let tick = 0; tick < details.ticks; tick++) {
            await null;
          }
          app.kill();
          app = await launch(server, disk);
        } else if (act === 'toggleNetwork') {
          server.isReachable = !server.isReachable;
        } else if (act === 'signIn') {
          await app.session.signOut();
          await app.session.signInWithToken(details.person).catch(() => {});
        }
      }

      fates.length = 0;
      server.isReachable = true;
      for (const person of ['rosa', 'omar']) {
        await app.session.signInWithToken(person);
        await jest.advanceTimersByTimeAsync(70_000);
        const left = app.outbox.items.get();
        const own = written.filter(write => write.author === person);
        expect(left.filter(item => item.refusal?.code !== 'forbidden')).toEqual(
          [],
        );
        for (const write of own) {
          if (!left.some(item => item.id === write.id)) {
            expect(authorOfStored.get(write.id)).toBe(person);
          }
          const earlier = own.filter(
            other =>
              +other.id < +write.id &&
              [write.lane, ...write.afterLanes].includes(other.lane),
          );
          for (const other of earlier) {
            expect(answered.lastIndexOf(other.id)).toBeLessThan(
              answered.indexOf(write.id),
            );
          }
        }
      }
      expect(new Set(liveAttempts).size).toBe(liveAttempts.length);
      expect(app.faults).toEqual([]);
    },
  );
  await fc.assert(property, { seed: 2027, numRuns: 150 });
});
