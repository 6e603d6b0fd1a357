import { runInBrowser } from '../../apps/mobile/browser/runInBrowser';
import { standIns } from './services';

runInBrowser(standIns);
