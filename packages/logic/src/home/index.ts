export * from './joinRooms';
export * from './twinCopies';
