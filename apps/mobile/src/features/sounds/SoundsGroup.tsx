import type { FC } from 'react';

export const SoundsGroup: FC = () => null;
