export { warmUpScanner } from '../../../services/camera';
export { QrScanner } from './QrScanner';
