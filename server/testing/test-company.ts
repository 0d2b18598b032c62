import { randomUUID } from 'node:crypto';
import type { SubscriptionStatus } from '../../core/contract/company.contract';
import {
  peopleRoutes,
  type Customer,
} from '../../core/contract/people.contract';
import type { BodyOf, Role } from '../../core/contract/route';
import {
  scheduleRoutes,
  type Shift,
} from '../../core/contract/schedule.contract';
import { sitesRoutes, type Site } from '../../core/contract/sites.contract';
import type { RunningServer } from '../app/start-server';
import { signInAs, type Person } from '../client/signed-in-user';
import { createCompany, setSubscription } from '../features/company';
import { enterCompany } from '../services/company-scope';
import { beginWork, inTransaction } from '../services/work';

type Host = Pick<RunningServer, 'platform' | 'url'>;
type Instant = number | string;

export interface EmptyCompany {
  id: string;
  admin: Person;
  setSubscription(status: SubscriptionStatus): Promise<void>;
}

/** In America/Chicago, with one site at 41.88, -87.63 whose radius is 150 m. */
export interface TestCompany extends EmptyCompany {
  /** Not an admin. */
  manager: Person;
  staff: Person;
  /** A contact of `customer`. */
  client: Person;
  customer: Customer;
  site: Site;
  addPerson(
    role: Role,
    details?: Partial<BodyOf<typeof peopleRoutes.inviteUser>>,
  ): Promise<Person>;
  addCustomer(name?: string): Promise<Customer>;
  addSite(
    details?: Partial<BodyOf<typeof sitesRoutes.createSite>>,
  ): Promise<Site>;
  /** For `staff` at `site`, unless the details say otherwise. */
  addShift(
    start: Instant,
    end: Instant,
    details?: Partial<BodyOf<typeof scheduleRoutes.createShift>>,
  ): Promise<Shift>;
}

const newEmail = (role: string): string =>
  `${role}-${randomUUID().slice(0, 8)}@example.com`;

export async function createEmptyCompany(server: Host): Promise<EmptyCompany> {
  const { companyId, adminId } = await inTransaction(
    beginWork(server.platform),
    work =>
      createCompany(work, {
        name: 'Brightway Cleaning',
        timezone: 'America/Chicago',
        adminName: 'Alex Admin',
        adminEmail: newEmail('admin'),
      }),
  );
  return {
    id: companyId,
    admin: await signInAs(server, adminId),
    setSubscription: async status =>
      setSubscription(
        await enterCompany(beginWork(server.platform), companyId),
        status,
      ),
  };
}

export async function createTestCompany(server: Host): Promise<TestCompany> {
  const company = await createEmptyCompany(server);
  const { admin } = company;
  const addCustomer: TestCompany['addCustomer'] = (name = 'Other Customer') =>
    admin.call(peopleRoutes.createCustomer, { body: { name } });
  const customer = await addCustomer('Acme Offices');

  const addPerson: TestCompany['addPerson'] = async (role, details) => {
    const customerId = role === 'client' ? customer.id : undefined;
    const body = {
      role,
      name: `Other ${role}`,
      email: newEmail(role),
      customerId,
      ...details,
    };
    return signInAs(
      server,
      (await admin.call(peopleRoutes.inviteUser, { body })).id,
    );
  };
  const addSite: TestCompany['addSite'] = details =>
    admin.call(sitesRoutes.createSite, {
      body: {
        customerId: customer.id,
        name: 'Other Site',
        address: '120 S Clark St',
        lat: 41.88,
        lng: -87.63,
        ...details,
      },
    });
  const site = await addSite({ name: 'Acme Tower' });
  const staff = await addPerson('staff', { name: 'Sam Cleaner' });

  return {
    ...company,
    customer,
    site,
    staff,
    manager: await addPerson('manager', { name: 'Morgan Manager' }),
    client: await addPerson('client', { name: 'Casey Client' }),
    addPerson,
    addCustomer,
    addSite,
    addShift: (start, end, details) =>
      admin.call(scheduleRoutes.createShift, {
        body: {
          siteId: site.id,
          userId: staff.id,
          start: new Date(start).toISOString(),
          end: new Date(end).toISOString(),
          ...details,
        },
      }),
  };
}
