export { checklistsFeature } from './checklists.feature';
