import { writeFileSync } from 'node:fs';
import { describeApi, OPENAPI_FILE } from './document';

writeFileSync(OPENAPI_FILE, await describeApi());
