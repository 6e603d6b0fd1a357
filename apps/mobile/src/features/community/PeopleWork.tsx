import type { FC } from 'react';

export const PeopleWork: FC = () => null;
