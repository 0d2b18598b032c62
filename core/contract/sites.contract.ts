import { number } from 'yup';
import {
  filledText,
  flag,
  newId,
  paging,
  queryFlag,
  reference,
  shape,
  text,
} from './fields';
import { limits } from './limits';
import { replies, route, type Page } from './route';

export const DEFAULT_RADIUS_M = 150;

/** All that a client sees of a site. */
export interface SiteListing {
  id: string;
  customerId: string;
  customerName: string;
  name: string;
  address: string;
  archived: boolean;
}

export interface Site extends SiteListing {
  lat: number;
  lng: number;
  radiusM: number;
  /** Left out of lists, and for staff who have no shift there. */
  sop?: string;
}

export function hasFence(site: SiteListing): site is Site {
  return 'radiusM' in site;
}

export const latitude = number().min(-90).max(90);
export const longitude = number().min(-180).max(180);

const siteDetails = {
  customerId: reference(),
  name: filledText(),
  address: filledText(500),
  lat: latitude,
  lng: longitude,
  radiusM: number().integer().min(50).max(500),
  sop: text(limits.sopLength),
};

export const sitesRoutes = {
  listSites: route({
    method: 'GET',
    path: '/sites',
    summary:
      'Sites by name. `userId` keeps those where that person has a shift from 30 days ago onward.',
    access: 'signedIn',
    query: shape({
      ...paging,
      search: text(),
      customerId: reference(),
      userId: reference(),
      archived: queryFlag(),
    }),
    reply: replies<Page<Site | SiteListing>>(),
  }),
  getSite: route({
    method: 'GET',
    path: '/sites/:id',
    summary: 'One site, with its SOP for those who may read it.',
    access: 'signedIn',
    reply: replies<Site | SiteListing>(),
  }),
  createSite: route({
    method: 'POST',
    path: '/sites',
    summary: 'Add a site.',
    access: 'manager',
    body: shape({
      ...siteDetails,
      id: newId(),
      customerId: siteDetails.customerId.required(),
      name: siteDetails.name.required(),
      address: siteDetails.address.required(),
      lat: latitude.required(),
      lng: longitude.required(),
    }),
    reply: replies<Site>(),
    status: 201,
  }),
  editSite: route({
    method: 'PATCH',
    path: '/sites/:id',
    summary:
      'Change a site. Archiving it ends its shifts and labels, and keeps its history.',
    access: 'manager',
    body: shape({ ...siteDetails, archived: flag() }),
    reply: replies<Site>(),
  }),
};
