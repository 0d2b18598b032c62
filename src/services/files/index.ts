export { saveServerFile, sharePng } from './files.service';
export { copyText } from './hand-over';
