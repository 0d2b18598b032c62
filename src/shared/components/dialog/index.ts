export { Dialog } from './Dialog';
export { DialogHost } from './DialogHost';
export { askReason, chooseOne, confirm, type MenuChoice } from './questions';
