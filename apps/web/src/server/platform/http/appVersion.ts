import { APP_VERSION_HEADER, appVersionSchema } from '@rafta/types';
import type { Settings } from '../settings';
import { HttpError } from './HttpError';

/** A client that names no version, such as a script, is never too old. */
export function refuseOldApps({ RAFTA_OLDEST_APP: oldest }: Settings, headers: Headers): void {
  const named = headers.get(APP_VERSION_HEADER);
  const version = named ? appVersionSchema.safeParse(named).data : undefined;
  const lead = version?.map((part, at) => part - (oldest[at] ?? 0)).find(Boolean) ?? 0;
  if (lead < 0) {
    throw new HttpError('app_too_old', `This server needs version ${oldest.join('.')} or later.`);
  }
}
