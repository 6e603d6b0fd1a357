import type { FC } from 'react';

export const ReadingWork: FC = () => null;
