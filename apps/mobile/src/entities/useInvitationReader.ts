import { invitationCodeOf } from '@rafta/logic/household';
import { haptics } from '@/device/haptics';
import { useNavigation } from '@/lib/navigation';

/** Opens the first invitation among scanned codes, and says whether there was one. */
export function useInvitationReader(): (scanned: readonly string[]) => boolean {
  const { navigate } = useNavigation();
  return (scanned) => {
    const code = scanned.map(invitationCodeOf).find(Boolean);
    if (!code) return false;
    haptics.tick();
    navigate('Household', { code }, { pop: true });
    return true;
  };
}
