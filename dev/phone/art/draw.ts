// Writes the native projects' icons, splash, colours and fonts from the mark and the tokens.
import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { fromApp } from '../paths';
import { androidArt } from './android';
import { iosArt } from './ios';

for (const [path, content] of Object.entries({ ...(await androidArt()), ...(await iosArt()) })) {
  mkdirSync(dirname(fromApp(path)), { recursive: true });
  writeFileSync(fromApp(path), content);
}
