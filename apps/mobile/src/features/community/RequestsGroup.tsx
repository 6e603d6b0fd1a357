import type { FC } from 'react';

export const RequestsGroup: FC = () => null;
