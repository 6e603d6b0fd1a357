import { setImmediate as afterOtherWork } from 'node:timers/promises';
import { load, type CheerioAPI } from 'cheerio/slim';
import { DomHandler, Parser } from 'htmlparser2';

const MAX_DEPTH = 400;
const MAX_ELEMENTS = 60_000;
const CHARACTERS_PER_CHUNK = 16 * 1024;

/** Parses in pieces, so that other requests go on, and stops where no real page would reach. */
export async function parsePage(html: string): Promise<CheerioAPI> {
  const tree = new DomHandler();
  // One root, since a search compares each root with every other.
  tree.onopentag('html', {});
  let [depth, elements] = [0, 0];
  const parser = new Parser({
    onopentag(name, attributes) {
      tree.onopentag(name, attributes);
      if (++depth > MAX_DEPTH || ++elements > MAX_ELEMENTS) parser.pause();
    },
    ontext: (text) => tree.ontext(text),
    onclosetag() {
      depth -= 1;
      tree.onclosetag();
    },
  });
  for (let start = 0; start < html.length; start += CHARACTERS_PER_CHUNK) {
    parser.write(html.slice(start, start + CHARACTERS_PER_CHUNK));
    await afterOtherWork();
  }
  parser.end();
  return load(tree.root);
}
