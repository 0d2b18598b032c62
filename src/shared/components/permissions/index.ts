export { PermissionHelp } from './PermissionHelp';
