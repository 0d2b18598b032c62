export { checklistsFeature } from './checklists.feature';
export { ChecklistCard } from './components/ChecklistCard';
export { SiteChecklists } from './components/SiteChecklists';
export { TemplateField } from './components/TemplateField';
export { confirmOpenItems } from './open-items';
