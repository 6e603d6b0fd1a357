import type { FC } from 'react';

export const ReadingGroup: FC = () => null;
