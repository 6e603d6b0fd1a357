import { pathToFileURL } from 'node:url';
import { editionOf } from '@rafta/web/server/modules/catalogue/listing';
import { readFeed } from '@rafta/web/server/modules/catalogue/sources/opds';
import type { Inspector } from '../inspector';

const opds: Inspector = {
  read: ({ path, bytes }) => ({
    results: readFeed({ bytes, url: pathToFileURL(path).href }).listings.map(editionOf),
  }),
};

export default opds;
