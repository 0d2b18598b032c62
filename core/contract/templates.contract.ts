import { array, number } from 'yup';
import {
  filledText,
  flag,
  newId,
  paging,
  reference,
  shape,
  text,
} from './fields';
import { limits } from './limits';
import { replies, route, type Page } from './route';

const ITEM_TEXT_LENGTH = 500;

/** What an item asks of a cleaner. */
export interface Task {
  /** Stays the same through edits of its template. */
  id: string;
  text: string;
  textEs: string | null;
  instructions: string | null;
  areaId: string | null;
  qrRequired: boolean;
  photoRequired: boolean;
}

export interface TemplateItem extends Task {
  /** 1 is Monday, 7 Sunday. Null is every day. */
  weekdays: number[] | null;
}

export interface TemplateListing {
  id: string;
  siteId: string;
  siteName: string;
  name: string;
  /** Used by the site's shifts that name no template. */
  isDefault: boolean;
  removed: boolean;
  itemCount: number;
  /** Send it back with a change, to be told if someone else got there first. */
  version: number;
}

export interface ChecklistTemplate extends TemplateListing {
  items: TemplateItem[];
}

export const templateItemInput = shape({
  id: reference(),
  text: filledText(ITEM_TEXT_LENGTH).required(),
  textEs: text(ITEM_TEXT_LENGTH).nullable(),
  instructions: text(limits.noteLength).nullable(),
  areaId: reference().nullable(),
  qrRequired: flag(),
  photoRequired: flag(),
  weekdays: array(number().integer().min(1).max(7).required())
    .min(1)
    .max(7)
    .nullable(),
});

const items = array(templateItemInput.required())
  .max(limits.listItems)
  .test('template_empty', list => list?.length !== 0);

export const templatesRoutes = {
  listTemplates: route({
    method: 'GET',
    path: '/checklist-templates',
    summary: 'Templates by name, without their items.',
    access: 'manager',
    query: shape({ ...paging, siteId: reference(), search: text() }),
    reply: replies<Page<TemplateListing>>(),
  }),
  getTemplate: route({
    method: 'GET',
    path: '/checklist-templates/:id',
    summary: 'One template, even if it was removed.',
    access: 'manager',
    reply: replies<ChecklistTemplate>(),
  }),
  createTemplate: route({
    method: 'POST',
    path: '/checklist-templates',
    summary: 'Add a template to a site.',
    access: 'manager',
    body: shape({
      id: newId(),
      siteId: reference().required(),
      name: filledText().required(),
      isDefault: flag(),
      items: items.required(),
    }),
    reply: replies<ChecklistTemplate>(),
    status: 201,
  }),
  editTemplate: route({
    method: 'PATCH',
    path: '/checklist-templates/:id',
    summary:
      'Change a template. `items` replaces the whole list, for visits that have not begun.',
    access: 'manager',
    body: shape({
      siteId: reference(),
      name: filledText(),
      isDefault: flag(),
      items,
      version: number().integer(),
    }),
    reply: replies<ChecklistTemplate>(),
  }),
  copyTemplate: route({
    method: 'POST',
    path: '/checklist-templates/:id/copies',
    summary:
      'Copy a template to a site. Areas are matched by name, and those that the site lacks are added.',
    access: 'manager',
    body: shape({
      id: newId(),
      siteId: reference().required(),
      name: filledText(),
      isDefault: flag(),
    }),
    reply: replies<ChecklistTemplate>(),
    status: 201,
  }),
  removeTemplate: route({
    method: 'DELETE',
    path: '/checklist-templates/:id',
    summary:
      "Remove a template. Its coming shifts get the site's default, and past visits keep their items.",
    access: 'manager',
    reply: replies<ChecklistTemplate>(),
  }),
};
