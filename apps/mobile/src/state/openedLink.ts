import { create } from 'zustand';

/** The link of a tapped notification, held until there are screens to open it in. */
export const useOpenedLink = create<{ link: string | null }>(() => ({ link: null }));
