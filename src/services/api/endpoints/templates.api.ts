import { templatesRoutes as routes } from '../../../../core/contract/templates.contract';
import { pagedRead, read, write } from '../builders';

export const templatesApi = {
  list: pagedRead('templates', routes.listTemplates),
  one: read('templates', routes.getTemplate),
  create: write(routes.createTemplate, ['templates']),
  edit: write(routes.editTemplate, ['templates']),
  copy: write(routes.copyTemplate, ['templates', 'areas']),
  remove: write(routes.removeTemplate, ['templates']),
};
