export { QrLabel, type QrLabelHandle } from './QrLabel';
