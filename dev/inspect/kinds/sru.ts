import { editionOf } from '@rafta/web/server/modules/catalogue/listing';
import { mergeListings } from '@rafta/web/server/modules/catalogue/merge';
import { readSruReply } from '@rafta/web/server/modules/catalogue/sources/sru';
import type { Inspector } from '../inspector';

const sru: Inspector = {
  read: ({ bytes }) => ({
    results: mergeListings(readSruReply({ bytes }).listings).map(editionOf),
  }),
};

export default sru;
