import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { retry } from 'es-toolkit';
import getPort from 'get-port';
import { LOOPBACK, temporaryDir } from '../paths';
import { findProgram, installPackage } from '../systemPackages';
import { closable, type Closable } from '../teardown';

export function hasZebra(): boolean {
  if (!findProgram(['zebrasrv'])) installPackage('idzebra-2.0');
  return findProgram(['zebrasrv']) !== undefined;
}

const stylesheet = (body: string): string =>
  `<xsl:stylesheet version="1.0" xmlns:xsl="http://www.w3.org/1999/XSL/Transform"
    xmlns:z="http://indexdata.com/zebra-2.0"><xsl:output encoding="UTF-8"/>
    <xsl:template match="/*">${body}</xsl:template></xsl:stylesheet>`;

const indexed = (tags: string, names: string): string =>
  `<xsl:for-each select="*[@tag and contains('${tags}', @tag)]/*[@code = 'a']">
    <z:index name="${names}"><xsl:value-of select="."/></z:index></xsl:for-each>`;

/** `stock` splits and folds as Koha does when installed, knowing neither ı nor İ. `icu` knows Turkish case, and refuses truncation. */
type Indexing = 'stock' | 'icu';

const FOLDING: Record<Indexing, string> = { stock: 'charmap words.chr', icu: 'icuchain words.xml' };
const FOLDED_LETTERS = { a: 'âÂ', c: 'çÇ', g: 'ğĞ', i: 'îÎ', o: 'öÖ', s: 'şŞ', u: 'üÜûÛ' };

const CHARACTER_MAP = [
  'encoding utf-8',
  'lowercase {0-9}{a-z}',
  'uppercase {0-9}{A-Z}',
  String.raw`space {\001-\057}{\072-\100}{\133-\140}’`,
  ...Object.entries(FOLDED_LETTERS).flatMap(([plain, letters]) =>
    [...letters].map((letter) => `map ${letter} ${plain}`),
  ),
  '',
].join('\n');

const filesFor = (port: number, records: string[], indexing: Indexing): Record<string, string> => ({
  'records.xml': `<collection>${records.join('')}</collection>`,
  'zebra.cfg':
    'profilePath: .:/usr/share/idzebra-2.0/tab\nrecordType: dom.dom.xml\nencoding: utf-8\nindex: words.idx\n',
  'words.idx': `index w\ncompleteness 0\nposition 1\n${FOLDING[indexing]}\n\nindex p\ncompleteness 1\n${FOLDING.stock}\n`,
  'words.chr': CHARACTER_MAP,
  'words.xml': `<icu_chain locale="tr"><transform rule="[:Punctuation:] Remove"/><tokenize rule="l"/>
    <transform rule="[:WhiteSpace:] Remove"/><casemap rule="l"/></icu_chain>`,
  'dom.xml': `<dom xmlns="http://indexdata.com/zebra-2.0"><input><xmlreader level="1"/></input>
    <extract><xslt stylesheet="index.xsl"/></extract>
    <retrieve name="marcxml"><xslt stylesheet="copy.xsl"/></retrieve></dom>`,
  'copy.xsl': stylesheet('<xsl:copy-of select="."/>'),
  'index.xsl':
    stylesheet(`<z:record>${indexed('245 246', 'title:w title:p any:w')}${indexed('650', 'any:w')}
    ${indexed('100 700', 'author:w any:w')}${indexed('020', 'isbn:w')}</z:record>`),
  'cql.properties': [
    'set.cql = info:srw/cql-context-set/1/cql-v1.2',
    'set.dc = info:srw/cql-context-set/1/dc-v1.1',
    'set.bath = http://zing.z3950.org/cql/bath/2.0/',
    'index.cql.serverChoice = 1=any',
    'index.dc.title = 1=title',
    'index.dc.creator = 1=author',
    'index.bath.isbn = 1=isbn',
    'relation.eq = 2=3',
    'relation.all = 2=3',
    'relation.any = 2=3',
    'structure.all = 4=2',
    'structure.any = 4=2',
    'structure.* = 4=1',
    'position.any = 3=3 6=1',
    'position.firstAndLast = 3=3 6=3',
    'always = 6=1',
    'truncation.none = 5=100',
    ...(indexing === 'stock' ? ['truncation.right = 5=1'] : []),
    '',
  ].join('\n'),
  'server.xml': `<yazgfs><listen id="local">tcp:${LOOPBACK}:${port}</listen><server listenref="local">
    <config>zebra.cfg</config><cql2rpn>cql.properties</cql2rpn></server></yazgfs>`,
});

/** Zebra, the SRU server inside Koha, holding these MARCXML records. */
export const startZebra = (
  records: string[],
  indexing: Indexing,
): Promise<Closable<{ url: string }>> =>
  closable(async (teardown) => {
    const cwd = await temporaryDir(teardown);
    const port = await getPort({ host: LOOPBACK });
    for (const [name, text] of Object.entries(filesFor(port, records, indexing)))
      await writeFile(join(cwd, name), text);
    await promisify(execFile)('zebraidx', ['update', 'records.xml'], { cwd });

    // With threads, not forks, so that nothing outlives the one process.
    const server = spawn('zebrasrv', ['-T', '-f', 'server.xml'], { cwd, stdio: 'ignore' });
    const ended = once(server, 'exit');
    teardown.add(() => server.kill('SIGKILL') && ended);
    const url = `http://${LOOPBACK}:${port}/Default`;
    await retry(async () => (await fetch(url)).text(), { retries: 200, delay: 100 });
    return { url };
  });
