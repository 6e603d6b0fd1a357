import type { FC } from 'react';

export const PeopleGroup: FC = () => null;
