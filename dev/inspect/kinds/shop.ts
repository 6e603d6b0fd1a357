import { replyText } from '@rafta/web/server/platform/outbound/replyText';
import { readProduct } from '@rafta/web/server/modules/shops/readProduct';
import type { Inspector } from '../inspector';

const shop: Inspector = { read: ({ bytes }) => readProduct(replyText({ bytes })) };

export default shop;
