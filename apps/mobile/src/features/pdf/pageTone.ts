import type { PageToneName } from '@rafta/tokens';
import { deviceStore } from '@/state/deviceStore';

export const usePageTone = deviceStore<{ tone: PageToneName }>('pageTone', { tone: 'white' });
