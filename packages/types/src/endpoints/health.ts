import * as z from 'zod';
import { endpoint } from '../endpoint';

export const getHealth = endpoint({
  method: 'GET',
  path: '/api/health',
  summary: 'Whether the server is ready and reaches its database',
  access: 'public',
  reply: z.object({ status: z.literal('ok') }),
});
