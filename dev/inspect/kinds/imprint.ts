import { asInputs, doubtfulInputs, IMPRINT_FIELDS, readImprint } from '@rafta/logic/imprint';
import { readPagePhoto } from '../../camera/readPage';
import type { Inspector } from '../inspector';

const LISTS = ['authors', 'translators', 'series'];

const inspector: Inspector = {
  async read({ bytes }) {
    const lines = await readPagePhoto(bytes);
    const imprint = readImprint(lines, new Date().getFullYear());
    const values = IMPRINT_FIELDS.map((field) => [
      field,
      imprint[field]?.value ?? (LISTS.includes(field) ? [] : null),
    ]);
    return {
      ...Object.fromEntries(values),
      doubtful: Object.keys(doubtfulInputs(asInputs(imprint))),
      lines: lines.map(({ text }) => text),
    };
  },
};

export default inspector;
