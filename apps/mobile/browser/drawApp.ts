import { createElement, startTransition } from 'react';
import { createRoot } from 'react-dom/client';
import { createApp } from '../src/App';
import { workOffline } from './workOffline';

export function drawApp(started: Promise<void>): void {
  const container = document.getElementById('root');
  // As a transition, the first screen is drawn in slices.
  if (container)
    startTransition(() => createRoot(container).render(createElement(createApp(started))));
  workOffline().catch((error) => console.warn('Rafta will need a connection to start.', error));
}
