import { messagesRoutes } from '../../core/contract/messages.contract';
import type { Site } from '../../core/contract/sites.contract';
import { HOUR_MS } from '../../core/rules/durations';
import type { Person } from '../../server/client/signed-in-user';
import {
  addChecklist,
  type TestChecklist,
} from '../../server/testing/test-checklists';
import { createTestCompany } from '../../server/testing/test-company';
import type { Fleet } from './fleet';

export interface Cleaner {
  person: Person;
  site: Site;
  threadId: string;
  checklist: TestChecklist;
  shiftId: string;
}

/** Cleaners work in pairs, so that two phones write to each visit and each thread. Each has a shift that starts now. */
export function hireCrew(fleet: Fleet, pairs: number): Promise<Cleaner[]> {
  return fleet.withPlatform(async platform => {
    const url = String(fleet.nextUrl());
    const company = await createTestCompany({ platform, url });
    const now = Date.now();

    async function hirePair(number: number): Promise<Cleaner[]> {
      const site = await company.addSite({ name: `Site ${number}` });
      const checklist = await addChecklist({ ...company, site }, ({ lobby }) =>
        Array.from({ length: 8 }, (_, at) => ({
          text: `Task ${at}`,
          areaId: lobby.id,
        })),
      );
      const people = [
        await company.addPerson('staff'),
        await company.addPerson('staff'),
      ];
      const thread = await company.manager.call(messagesRoutes.startThread, {
        body: { memberIds: people.map(({ id }) => id) },
      });
      const pair: Cleaner[] = [];
      for (const person of people) {
        const { id: shiftId } = await company.addShift(
          now,
          now + 12 * HOUR_MS,
          { siteId: site.id, userId: person.id },
        );
        pair.push({ person, site, checklist, shiftId, threadId: thread.id });
      }
      return pair;
    }

    const hired = Array.from({ length: pairs }, (_, at) => hirePair(at + 1));
    return (await Promise.all(hired)).flat();
  });
}
