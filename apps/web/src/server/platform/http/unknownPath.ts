import { route } from './handle';
import { HttpError } from './HttpError';

export const unknownPath = route('/api/*', async () => {
  throw new HttpError('not_found', 'There is no such endpoint.');
});
