import { lazy, useCallback, useEffect, useState, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { canDraw3D } from '@/device/graphics';
import { PaywallRedirect } from '@/entities/plan/PaywallRedirect';
import { MissingFurniture } from '@/features/library/furniture/MissingFurniture';
import type { Routes, ScreenProps } from '@/lib/navigation';
import { useEntitlement } from '@/state/plan';
import { useRow } from '@/state/records';
import { LoadingScreen } from '@/screens/shell/LoadingScreen';
import { RoomSounds } from '@/features/sounds/players';

const Walk = lazy(() => import('@/features/room/walk/Walk'));

interface Params {
  roomId: string;
  /** Walks the reader to this book. */
  bookId?: string;
}

/** Loads the 3D code only for a reader and a device that can use it. */
export function RoomWalkScreen({ navigation, route }: ScreenProps<Params>): ReactElement {
  const { roomId } = route.params;
  const room = useRow('room', roomId);
  const isFree = useEntitlement(({ plan }) => plan === 'free');
  const [graphics, setGraphics] = useState<'ready' | 'unsupported' | 'failed'>();
  const toDepthView = useCallback(
    (notice: Routes['RoomView']['notice']) => navigation.popTo('RoomView', { roomId, notice }),
    [navigation, roomId],
  );

  useEffect(() => {
    canDraw3D().then(
      (supported) => setGraphics(supported ? 'ready' : 'unsupported'),
      (error: unknown) => {
        console.error(error);
        setGraphics('failed');
      },
    );
  }, []);
  useEffect(() => {
    if (graphics && graphics !== 'ready' && !isFree) toDepthView(graphics);
  }, [graphics, isFree, toDepthView]);

  if (isFree) return <PaywallRedirect />;
  if (!room) return <MissingFurniture />;
  if (graphics !== 'ready') return <LoadingScreen />;
  return (
    <ErrorBoundary fallback={<LoadingScreen />} onError={() => toDepthView('failed')}>
      <Walk key={roomId} name={room.name} target={route.params} />
      <RoomSounds roomId={roomId} />
    </ErrorBoundary>
  );
}
