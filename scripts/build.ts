import { buildWhatIsStale } from './lib/build';
import { runScript } from './lib/commands';

runScript(buildWhatIsStale);
