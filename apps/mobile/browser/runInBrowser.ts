import { createElement } from 'react';
import { createRoot } from 'react-dom/client';
import { createApp } from '../src/App';
import type { Services } from '../src/device/services';
import { workOffline } from './workOffline';

export function runInBrowser(services: Services): void {
  const container = document.getElementById('root');
  if (container) createRoot(container).render(createElement(createApp(services)));
  workOffline().catch((error) => console.warn('Rafta will need a connection to start.', error));
}
