import { route } from './handle';
import { HttpError } from './HttpError';

const refuse = route('/api/*', async (request) => {
  throw new HttpError('method_not_allowed', `This path does not take ${request.method}.`);
});

// Next's own refusal has no body. A route file re-exports all of these, and its handlers win.
export { refuse as DELETE, refuse as GET, refuse as PATCH, refuse as POST, refuse as PUT };
