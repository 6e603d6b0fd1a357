import { BOOK_COLUMNS, BOOK_FIELDS, type BookFieldWith } from '@rafta/logic/books';
import { mapValues, pick } from 'es-toolkit';
import { isPlainName, mayBeInvertedPairs, readNames } from '../cells/names';
import { vocabulary } from '../cells/text';
import { fitList } from './details';
import type { RowCells } from './RowCells';

type Role = BookFieldWith<{ column: { roles: string } }>;

interface People {
  credited: Record<Role, string[]>;
  /** Contributors whose role no field holds. */
  others: string[];
}

const WITH_ROLE = /^([^(]+)\(([^()]*)\)$/;
/** "Victor Hugo (çev. Volkan Yalçıntoklu)" or "Homer, translated by Emily Wilson". */
const TRANSLATED_BY =
  /[(,;/] ?(?:(?:çev|trans)[.:]:?|çev[iİ]ren:?|translated by) ?([^()]{3,200})\)?$/i;

export const ROLES = BOOK_COLUMNS.filter(
  (name): name is Role => 'roles' in BOOK_FIELDS[name].column,
);
const ROLE_WORDS = mapValues(pick(BOOK_FIELDS, ROLES), ({ column }) => column.roles);
const OTHER_PEOPLE = ['contributors', 'translators', 'coauthors'] as const;
const roleNamed = vocabulary(ROLE_WORDS);

/** A surname's column completes a first name, and adds nothing to a whole one. */
function authorCell(row: RowCells): string {
  const [name, surname] = [row.first('authors'), row.first('surname')];
  const isWhole = !surname || name.endsWith(` ${surname}`) || name.includes(`${surname},`);
  return isWhole ? name : `${name} ${surname}`;
}

/** A contributor with no stated role is as often a translator as an author, so counts as neither. */
export function readPeople(row: RowCells): People {
  const author = authorCell(row);
  // Most rows name one author and nobody else.
  if (isPlainName(author) && !OTHER_PEOPLE.some((field) => row.first(field))) {
    return { credited: { authors: [author], translators: [] }, others: [] };
  }
  const { names: style, authorNames = style } = row.conventions.format;
  const credited: People['credited'] = { authors: [], translators: [] };
  const others: string[] = [];
  function add(name: string, usualRole: Role | undefined): void {
    const parts = name.endsWith(')') ? WITH_ROLE.exec(name) : null;
    const role = parts?.[2] && roleNamed(parts[2]);
    if (role && parts[1]) credited[role].push(parts[1]);
    else (usualRole ? credited[usualRole] : others).push(name);
  }

  for (const cell of [author, ...row.all('coauthors')]) {
    const credit = /[(,;/]/.test(cell) ? TRANSLATED_BY.exec(cell.normalize()) : null;
    const authors = credit ? credit.input.slice(0, credit.index) : cell;
    const names = readNames(authors, authorNames);
    for (const name of names) add(name, 'authors');
    if (names.length >= 4 && style === 'any' && mayBeInvertedPairs(authors)) {
      row.flag('ambiguousNames', authors);
    }
    if (credit?.[1]) credited.translators.push(...readNames(credit[1], style));
  }
  for (const role of ROLES) {
    if (role === 'authors') continue;
    for (const cell of row.all(role)) for (const name of readNames(cell, style)) add(name, role);
  }
  for (const cell of row.all('contributors')) {
    const roles = row.first('roles').split('|');
    readNames(cell, style === 'single' || style === 'whole' ? 'listed' : style).forEach(
      (name, index) => {
        const role = roles[index];
        add(name, role ? roleNamed(role) : undefined);
      },
    );
  }
  for (const role of ROLES) credited[role] = fitList(row, role, credited[role]);
  return { credited, others };
}
