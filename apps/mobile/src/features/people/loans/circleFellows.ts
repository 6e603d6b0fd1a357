import type { Borrower } from '@rafta/logic/people';
import type { Circle } from '@rafta/types/endpoints/circles';
import { useQuery } from '@tanstack/react-query';
import { noop, uniqBy } from 'es-toolkit';
import { useEffect } from 'react';
import { useMyId } from '@/state/session';
import { accountStorage } from '@/state/storage';
import { useCircles } from '../circles/useCircles';

const KEY = 'circleFellows';

const fellowsIn = (circles: Circle[], myId: string): Borrower[] =>
  uniqBy(
    circles.flatMap((circle) =>
      circle.members
        .filter(({ id }) => id !== myId)
        .map(({ id, nickname }) => ({
          borrowerName: nickname,
          borrowerUserId: id,
          circleId: circle.id,
        })),
    ),
    ({ borrowerUserId }) => borrowerUserId,
  );

/** Everyone in the reader's circles, as this device last heard of them. */
export function useCircleFellows(): Borrower[] {
  const myId = useMyId();
  const circles = useCircles().data?.circles;
  const stored = useQuery({
    queryKey: [KEY, myId],
    queryFn: () => accountStorage(myId).read<Borrower[]>(KEY),
    enabled: myId !== '' && !circles,
  });
  return circles ? fellowsIn(circles, myId) : (stored.data ?? []);
}

/** Keeps them on the device, so that a start without a network can still lend to a member. */
export function CircleFellowsKeeper(): null {
  const myId = useMyId();
  const circles = useCircles().data?.circles;
  useEffect(() => {
    // Without the list, a typed nickname still finds its member at the next sync.
    if (myId && circles) accountStorage(myId).write(KEY, fellowsIn(circles, myId)).catch(noop);
  }, [myId, circles]);
  return null;
}
