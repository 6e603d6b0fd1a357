import { runOnPhone } from './src/runOnPhone';

runOnPhone({});
