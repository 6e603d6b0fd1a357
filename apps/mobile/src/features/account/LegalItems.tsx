import type { FC } from 'react';

export const LegalItems: FC = () => null;
