import { mayBeInvertedPairs, readNames } from '../cells/names';
import { vocabulary } from '../cells/text';
import type { RowCells } from './RowCells';

type People = Record<'authors' | 'translators' | 'others', string[]>;

const NAME_CHARACTERS = 200;
const MOST_NAMES = 50;
const WITH_ROLE = /^([^(]+)\(([^()]*)\)$/;
/** "Victor Hugo (çev. Volkan Yalçıntoklu)" or "Homer, translated by Emily Wilson". */
const TRANSLATED_BY =
  /[(,;/] ?(?:(?:çev|trans)[.:]:?|çev[iİ]ren:?|translated by) ?([^()]{3,200})\)?$/i;

const roleNamed = vocabulary({
  authors: 'author, co-author, joint author, yazar',
  translators: 'translator, translation, trans, çevirmen, çeviren, çev',
});

/** A contributor with no stated role is as often a translator as an author, so counts as neither. */
export function readPeople(row: RowCells): People {
  const style = row.conventions.format.names;
  const people: People = { authors: [], translators: [], others: [] };
  function add(name: string, usualRole: keyof People): void {
    const parts = name.endsWith(')') ? WITH_ROLE.exec(name) : null;
    const role = parts?.[2] && roleNamed(parts[2]);
    if (role && parts[1]) people[role].push(parts[1]);
    else people[usualRole].push(name);
  }

  const surname = row.first('surname');
  for (const cell of surname ? [`${row.first('authors')} ${surname}`] : row.all('authors')) {
    const credit = /[(,;/]/.test(cell) ? TRANSLATED_BY.exec(cell.normalize()) : null;
    const authors = credit ? credit.input.slice(0, credit.index) : cell;
    const names = readNames(authors, style);
    for (const name of names) add(name, 'authors');
    if (names.length >= 4 && style === 'any' && mayBeInvertedPairs(authors)) {
      row.flag('ambiguousNames', authors);
    }
    if (credit?.[1]) people.translators.push(...readNames(credit[1], style));
  }
  for (const cell of row.all('translators')) {
    for (const name of readNames(cell, style)) add(name, 'translators');
  }
  for (const cell of row.all('contributors')) {
    const roles = row.first('roles').split('|');
    readNames(cell, style === 'whole' ? 'listed' : style).forEach((name, index) => {
      const role = roles[index];
      add(name, (role && roleNamed(role)) || 'others');
    });
  }
  return {
    authors: row.fitAll(people.authors, NAME_CHARACTERS, MOST_NAMES),
    translators: row.fitAll(people.translators, NAME_CHARACTERS, MOST_NAMES),
    others: people.others,
  };
}
