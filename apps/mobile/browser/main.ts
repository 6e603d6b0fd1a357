import { runInBrowser } from './runInBrowser';

runInBrowser({});
