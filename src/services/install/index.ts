export { installer } from './install.service';
