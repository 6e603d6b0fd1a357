export type RoomViewRoutes = {
  /** `notice` says why the reader is here and not in the 3D room. */
  RoomView: { roomId: string; notice?: 'unsupported' | 'failed' };
  /** With `bookId`, the reader is walked to that book. */
  RoomWalk: { roomId: string; bookId?: string };
};
