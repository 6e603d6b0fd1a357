import { editionOf } from '@rafta/web/server/modules/catalogue/listing';
import { loadCatalogue } from '@rafta/web/server/modules/catalogue/load/loadCatalogue';
import { openDatabase } from '@rafta/web/server/platform/db/open';
import { editions } from '@rafta/web/server/platform/db/tables/catalogue';
import { readSettings } from '@rafta/web/server/platform/settings/index';
import { temporaryDir } from '../../paths';
import { Teardown } from '../../teardown';
import type { Inspector } from '../inspector';

/** Loads an operator's file into a database that is then thrown away. */
const catalogue: Inspector = {
  options: ['encoding', 'language', 'isbn-prefix'],
  async read({ path, options }) {
    const teardown = new Teardown();
    try {
      const db = await openDatabase(readSettings({ RAFTA_DATA_DIR: await temporaryDir(teardown) }));
      teardown.add(db.close);
      const { warnings } = await loadCatalogue(db, [path], () => undefined, {
        ...options,
        isbnPrefix: options['isbn-prefix'],
      });
      const rows = await db.select().from(editions).orderBy(editions.key);
      return { results: rows.map(({ listing }) => editionOf(listing)), warnings };
    } finally {
      await teardown.close();
    }
  },
};

export default catalogue;
