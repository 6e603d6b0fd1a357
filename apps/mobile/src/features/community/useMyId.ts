import { useSession } from '../../state/session';

export const useMyId = (): string => useSession(({ user }) => user?.id ?? '');
