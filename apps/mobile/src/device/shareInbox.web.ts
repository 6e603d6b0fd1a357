import { newId } from '@rafta/logic/ids';
import { createStore, del, set, values } from 'idb-keyval';
import type { Share } from './shareInbox';

const inbox = createStore('share-inbox', 'shares');

/** The manifest's share target opens `/share?title=&text=&url=`. It is kept even while signed out. */
async function receive(): Promise<void> {
  if (location.pathname !== '/share') return;
  const { title, text = '', url } = Object.fromEntries(new URLSearchParams(location.search));
  history.replaceState(null, '', '/wishes');
  const share: Share = { id: newId(), title, text, url, receivedAt: Date.now() };
  await set(share.id, share, inbox);
}

const received = receive();

export async function readShares(): Promise<Share[]> {
  await received;
  return (await values<Share>(inbox)).sort((a, b) => a.receivedAt - b.receivedAt);
}

export const removeShare = (id: string): Promise<void> => del(id, inbox);
