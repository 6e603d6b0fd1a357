import { markupOf } from '@rafta/web/server/outbound/markupOf';
import { readProduct } from '@rafta/web/server/shops/readProduct';
import type { Inspector } from '../inspector';

const shop: Inspector = { read: ({ bytes }) => readProduct(markupOf({ bytes })) };

export default shop;
