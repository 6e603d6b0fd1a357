import type { PeopleRoutes } from '../../routes/people';
import type { ScreenTable } from '../screenTable';

export const peopleScreens: ScreenTable<PeopleRoutes> = {};
