import { number } from 'yup';
import { choice, filledText, newId, paging, reference, shape } from './fields';
import { replies, repliesWithFile, route, type Page } from './route';

/** All that a client sees of an area. */
export interface AreaListing {
  id: string;
  siteId: string;
  name: string;
  /** Gone from lists and templates, and still named in history. */
  removed: boolean;
}

export interface Area extends AreaListing {
  /** Left out for clients. */
  sqft?: number | null;
  /** The text of its label. Only managers get it. */
  qrCode?: string;
}

export const paperSizes = ['letter', 'a4'] as const;
export type PaperSize = (typeof paperSizes)[number];

const squareFeet = number().integer().min(0).max(100_000_000).nullable();
const labelQuery = shape({ paper: choice(paperSizes) });

export const areasRoutes = {
  listAreas: route({
    method: 'GET',
    path: '/areas',
    summary: 'Areas by name, of one site or of all that the caller may see.',
    access: 'signedIn',
    query: shape({ ...paging, siteId: reference() }),
    reply: replies<Page<Area>>(),
  }),
  getArea: route({
    method: 'GET',
    path: '/areas/:id',
    summary: 'One area, even if it was removed.',
    access: 'signedIn',
    reply: replies<Area>(),
  }),
  createArea: route({
    method: 'POST',
    path: '/areas',
    summary: 'Add an area. The server makes its `qrCode`.',
    access: 'manager',
    body: shape({
      id: newId(),
      siteId: reference().required(),
      name: filledText().required(),
      sqft: squareFeet,
    }),
    reply: replies<Area>(),
    status: 201,
  }),
  editArea: route({
    method: 'PATCH',
    path: '/areas/:id',
    summary: 'Rename or resize an area. Its code stays.',
    access: 'manager',
    body: shape({ name: filledText(), sqft: squareFeet }),
    reply: replies<Area>(),
  }),
  removeArea: route({
    method: 'DELETE',
    path: '/areas/:id',
    summary:
      'Remove an area, and its items from templates. Past visits keep both.',
    access: 'manager',
    reply: replies<Area>(),
  }),
  replaceAreaCode: route({
    method: 'POST',
    path: '/areas/:id/replace-code',
    summary:
      'Give an area a new code. The old one counts only for scans made before now.',
    access: 'manager',
    reply: replies<Area>(),
  }),
  printAreaLabel: route({
    method: 'GET',
    path: '/areas/:id/label.pdf',
    summary: "One area's label, on Letter unless `paper` says A4.",
    access: 'manager',
    query: labelQuery,
    reply: repliesWithFile('application/pdf'),
  }),
  printSiteLabels: route({
    method: 'GET',
    path: '/sites/:id/labels.pdf',
    summary: "Every area's label, six to a page.",
    access: 'manager',
    query: labelQuery,
    reply: repliesWithFile('application/pdf'),
  }),
};
