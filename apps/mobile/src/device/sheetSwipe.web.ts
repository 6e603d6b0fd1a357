// In a browser the sheet library follows drags itself, without gesture-handler.
export { Fragment as BlockSheetSwipe } from 'react';
