import { createDataLayer } from './create-data-layer';
import { device } from './device';

/** The app's one instance. Features reach it through each service's index. */
export const dataLayer = createDataLayer(device);
