export { checklistsFeature } from './checklists.feature';
export { SiteChecklists } from './components/SiteChecklists';
export { ChecklistCard, mayClockOut } from './today-parts';
export { ProgressLine } from './components/ProgressLine';
