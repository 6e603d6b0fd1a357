import { runOnPhone } from '@rafta/mobile/runOnPhone';
import { standIns } from './services';

runOnPhone(standIns);
