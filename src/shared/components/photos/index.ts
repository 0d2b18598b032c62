export { PhotoImage, type PhotoSource } from './PhotoImage';
export { PhotoPicker } from './PhotoPicker';
export { PhotoStrip } from './PhotoStrip';
export { PhotoViewer } from './PhotoViewer';
export { usePhotoChooser } from './usePhotoChooser';
