import type { FC } from 'react';

export const PlanWork: FC = () => null;
