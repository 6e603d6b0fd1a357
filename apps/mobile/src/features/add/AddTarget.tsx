import type { ReactElement, ReactNode } from 'react';
import { DestinationRow } from '@/entities/shelf/DestinationRow';
import { NoRoomNotice } from './NoRoomNotice';
import type { Adding } from './useAdding';

/** Where the next book will go, and whether the plan has room for it. */
export function AddTarget({
  adding,
  children,
}: {
  adding: Adding;
  children?: ReactNode;
}): ReactElement {
  return (
    <>
      {adding.needsPro && <NoRoomNotice />}
      <DestinationRow
        value={adding.destination}
        onChange={(destination) => adding.set({ destination })}
      >
        {children}
      </DestinationRow>
    </>
  );
}
