import { haptics } from '@/device/haptics';
import { useNavigation } from '@/lib/navigation';

const LINK_START = 'rafta://household?code=';

export const invitationLink = (code: string): string => LINK_START + code;

/** Opens the first invitation among scanned codes, and says whether there was one. */
export function useInvitationReader(): (scanned: readonly string[]) => boolean {
  const { navigate } = useNavigation();
  return (scanned) => {
    const link = scanned.find((text) => text.startsWith(LINK_START));
    if (!link) return false;
    haptics.tick();
    navigate('Household', { code: link.slice(LINK_START.length) }, { pop: true });
    return true;
  };
}
