export { GrowingInput } from './GrowingInput';
export { LinkedText } from './LinkedText';
export { Scrollback } from './Scrollback';
