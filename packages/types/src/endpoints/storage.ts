import * as z from 'zod';
import { endpoint } from '../endpoint';

const allowance = z.object({ bytes: z.number(), maxBytes: z.number() });
export type StorageAllowance = z.infer<typeof allowance>;

export const getStorage = endpoint({
  method: 'GET',
  path: '/api/me/storage',
  summary: 'What the reader stores on this server, and may store',
  access: 'reader',
  reply: z.object({
    records: allowance,
    pictures: allowance,
    trashBytes: z.number().describe('Records in the trash, which "records" leaves out.'),
  }),
});
