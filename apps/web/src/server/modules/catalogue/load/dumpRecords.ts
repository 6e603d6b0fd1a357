import Sqlite from 'better-sqlite3';
import { attempt, isPlainObject } from 'es-toolkit';
import { splitAt } from './catalogueFile';
import { authorKeysOf, filteredFields, readDumpEdition, workKeyOf } from './dumpEdition';
import type { EditionFilter } from './editionFilter';
import type { FileRecord } from './fileRecord';

export type LoadStage = 'editions' | 'works' | 'authors' | 'storing';

interface DumpLoad {
  accepts: EditionFilter;
  /** Begins a stage that reads these files, and gives the way to read each. */
  beginReading(stage: LoadStage, files: string[]): (file: string) => AsyncIterable<string>;
  /** Begins a stage of this many steps, and gives the way to count them. */
  begin(stage: LoadStage, total: number): (steps: number) => void;
}

const NO_AUTHORS =
  'Its authors are in none of these files. Name the editions, works and authors dumps in one command.';

/** A line has a type, a key, a revision, a time and the record's JSON, with tabs between. */
const jsonOf = (line: string): string => line.slice(line.indexOf('\t{') + 1);

const parsed = (json = 'null'): unknown => attempt(() => JSON.parse(json))[1];

/**
 * The editions in Open Library's dumps, whatever the order of files and lines. Chosen editions, and
 * then just the works and authors that they name, wait on disk, so memory does not grow with the dump.
 */
export async function* dumpRecords(files: string[], load: DumpLoad): AsyncGenerator<FileRecord> {
  // Without a name, SQLite makes a temporary file that goes even if the process is killed.
  const scratch = new Sqlite('');
  try {
    scratch.exec(`create table editions (line integer, json text);
      create table linked (key text primary key, json text);
      begin`);
    const addEdition = scratch.prepare('insert into editions values (?, ?)');
    const addKey = scratch.prepare('insert or ignore into linked (key) values (?)');
    const fillKey = scratch.prepare('update linked set json = ? where key = ?');
    const selectKey = scratch.prepare<[string], { json: string | null }>(
      'select json from linked where key = ?',
    );

    const filesWith = { works: new Set<string>(), authors: new Set<string>() };
    const readEditions = load.beginReading('editions', files);
    let chosen = 0;
    for (const file of files) {
      let record = 0;
      for await (const line of splitAt(readEditions(file), '\n')) {
        record += 1;
        const type = /^\/type\/(\w+)\t/.exec(line)?.[1];
        if (type === 'work' || type === 'author') filesWith[`${type}s`].add(file);
        if (type ? type !== 'edition' : !line.trim()) continue;
        const edition = parsed(jsonOf(line));
        if (!type || !isPlainObject(edition)) {
          yield { record, listing: null, problems: ['It is damaged or cut short.'] };
        } else if (load.accepts(filteredFields(edition))) {
          chosen += addEdition.run(record, jsonOf(line)).changes;
          for (const key of [workKeyOf(edition), ...authorKeysOf(edition)])
            if (key) addKey.run(key);
        } else {
          yield { record, listing: null, problems: [], isFilteredOut: true };
        }
      }
    }

    for (const stage of ['works', 'authors'] as const) {
      const read = load.beginReading(stage, [...filesWith[stage]]);
      for (const file of filesWith[stage]) {
        for await (const line of splitAt(read(file), '\n')) {
          const [, key] = line.split('\t', 2);
          if (!key?.startsWith(stage, 1) || !selectKey.get(key)) continue;
          fillKey.run(jsonOf(line), key);
          for (const author of authorKeysOf(parsed(jsonOf(line)))) addKey.run(author);
        }
      }
    }

    const advance = load.begin('storing', chosen);
    const recordAt = (key: string): unknown => parsed(selectKey.get(key)?.json ?? undefined);
    const rows = scratch.prepare<[], { line: number; json: string }>('select * from editions');
    let shouldWarn = filesWith.authors.size === 0;
    for (const { line, json } of rows.iterate()) {
      const listing = readDumpEdition(parsed(json), recordAt);
      yield { record: line, listing, problems: shouldWarn && listing ? [NO_AUTHORS] : [] };
      shouldWarn &&= !listing;
      advance(1);
    }
  } finally {
    scratch.close();
  }
}
