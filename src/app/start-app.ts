import { buildSettings } from '../config';
import { reportCrash, startCrashReports } from '../services/crash';
import { startDataLayer } from '../services/data-layer';
import { installer } from '../services/install';
import { installFeatures } from '../services/navigation';
import { startAlerts } from './alerts';
import { features } from './features';

/** Wires what lives outside React. Runs once, before the first render. */
export function startApp(): void {
  startCrashReports(buildSettings.sentryDsn);
  installFeatures(features);
  installer.watch();
  startAlerts();
  startDataLayer({
    serverUrl: buildSettings.serverUrl,
    onFault: reportCrash,
  }).catch(reportCrash);
}
