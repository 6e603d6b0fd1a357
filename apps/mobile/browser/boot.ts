// The page's first script is small, so that it runs while the browser is still compiling the rest.
import '../src/startup/strings';
import { deviceTimeZone } from '../src/device/locale';

// A browser loads its time zones when it is first asked for one.
deviceTimeZone();
void import('app:entry');
