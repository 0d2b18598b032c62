import { authRoutes } from '../../../core/contract/auth.contract';
import { companyRoutes } from '../../../core/contract/company.contract';
import { peopleRoutes } from '../../../core/contract/people.contract';
import { photosRoutes } from '../../../core/contract/photos.contract';
import { sitesRoutes } from '../../../core/contract/sites.contract';
import { probe, type Probe } from '../probe';
import { plainJpeg } from '../test-photo';

export const accountsProbes: Probe[] = [
  probe(authRoutes.createSocketToken),
  probe(authRoutes.signOut),
  probe(authRoutes.showSignInCode, ({ staff }) => ({
    params: { id: staff.id },
  })),
  probe(companyRoutes.getCompany),
  probe(companyRoutes.editCompany, () => ({
    body: { weekStartsOn: 7, dayStartsAt: '12:00', timezone: 'America/Denver' },
  })),
  probe(peopleRoutes.getMe),
  probe(peopleRoutes.editMe, () => ({
    body: {
      language: 'es',
      phone: '312 555 0142',
      notifications: { messages: false },
    },
  })),
  probe(peopleRoutes.listUsers, ({ customer }) => ({
    query: { customerId: customer.id, search: 'casey' },
  })),
  probe(peopleRoutes.getUser, ({ staff }) => ({ params: { id: staff.id } })),
  probe(peopleRoutes.inviteUser, ({ customer }) => ({
    body: {
      name: 'Noor',
      email: `${customer.id}@example.com`,
      role: 'client',
      customerId: customer.id,
    },
  })),
  probe(peopleRoutes.editUser, ({ staff }) => ({
    params: { id: staff.id },
    body: { name: 'Samuel', active: false },
  })),
  probe(peopleRoutes.listCustomers),
  probe(peopleRoutes.getCustomer, ({ customer }) => ({
    params: { id: customer.id },
  })),
  probe(peopleRoutes.createCustomer, () => ({
    body: { name: 'Globex', billingEmail: 'ap@example.com' },
  })),
  probe(peopleRoutes.editCustomer, ({ customer }) => ({
    params: { id: customer.id },
    body: { archived: true },
  })),
  probe(sitesRoutes.listSites, ({ customer }) => ({
    query: { customerId: customer.id },
  })),
  probe(sitesRoutes.getSite, ({ site }) => ({ params: { id: site.id } })),
  probe(sitesRoutes.createSite, ({ customer }) => ({
    body: {
      customerId: customer.id,
      name: 'Annex',
      address: '1 Main St',
      lat: 41,
      lng: -87,
      radiusM: 100,
    },
  })),
  probe(sitesRoutes.editSite, ({ site, customer }) => ({
    params: { id: site.id },
    body: { customerId: customer.id, radiusM: 200 },
  })),
  probe(photosRoutes.uploadPhoto, async () => ({ file: await plainJpeg() })),
  probe(photosRoutes.getPhoto, async ({ admin }) => ({
    params: { id: (await admin.uploadPhoto(await plainJpeg())).id },
  })),
];
