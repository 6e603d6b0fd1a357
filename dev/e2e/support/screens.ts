import { readFileSync } from 'node:fs';
import type { Entity } from '@rafta/types';
import { listCircles } from '@rafta/types/endpoints/circles';
import { FIRST_CURSOR, pullRecords } from '@rafta/types/endpoints/sync';
import { globSync } from 'tinyglobby';
import type { SignedInReader } from '../../harness/client';
import { fromRoot } from '../../paths';

/** Read as text, because the tables import every screen, and React Native with them. */
export function screenPaths(): string[] {
  const cwd = fromRoot('apps/mobile/src/navigation');
  return globSync(['tabs.ts', 'areas/*.ts'], { cwd, absolute: true }).flatMap(
    (file) => readFileSync(file, 'utf8').match(/(?<=\bpath: ')[^']*/g) ?? [],
  );
}

/** The pages that the server draws itself. */
export function pagePaths(): string[] {
  return globSync('**/page.tsx', { cwd: fromRoot('apps/web/src/app') }).map((file) =>
    file.replace(/\(\w+\)\/|\/page\.tsx$/g, ''),
  );
}

const QUERIES: Record<string, string> = { 'names/page': '?field=series&name=Hainish%20Cycle' };

/** Turns a screen's path into a link to something of the demo reader's. */
export async function demoLinks({ call, user }: SignedInReader): Promise<(path: string) => string> {
  const { records } = await call(pullRecords, { query: { cursor: FIRST_CURSOR } });
  const idOf = (kind: Entity, name?: string): string | undefined =>
    records.find(
      ({ entity, fields }) => entity === kind && (!name || Object.values(fields).includes(name)),
    )?.id;
  const [circle] = (await call(listCircles, {})).circles;
  const values: Record<string, string | undefined> = {
    roomId: idOf('room', 'Salon'),
    bookcaseId: idOf('bookcase', 'Pencere yanı'),
    shelfId: idOf('shelf'),
    furniture: 'bookcase',
    furnitureId: idOf('bookcase', 'Pencere yanı'),
    labelId: 'none',
    spineKey: 'none',
    bookId: idOf('book', 'Saatleri Ayarlama Enstitüsü'),
    // The demo reader has no photos. collection.spec.ts scans the screen with one.
    photoId: 'none',
    wishId: idOf('wishItem'),
    entity: 'quote',
    id: idOf('quote'),
    circleId: circle?.id,
    readerId: circle?.members.find(({ id }) => id !== user.id)?.id,
  };
  return (path) =>
    `/${path}${QUERIES[path] ?? ''}`.replace(/:(\w+)(\(.*?\))?/g, (_, name: string) => {
      const value = values[name];
      if (!value) throw new Error(`The demo reader has nothing for :${name} in ${path}.`);
      return value;
    });
}
