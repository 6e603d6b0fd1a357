import { readFileSync } from 'node:fs';
import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage } from '@ast-grep/napi';
import { globSync } from 'tinyglobby';
import { ANDROID_MAIN, fromApp, inPackage } from '../../phone/paths';

registerDynamicLanguage({ kotlin, swift });

export const KOTLIN = `${ANDROID_MAIN}/java/app/rafta`;

export const read = (path: string) => readFileSync(fromApp(path), 'utf8');

export const readInPackage = (name: string, path: string) =>
  readFileSync(inPackage(name, path), 'utf8');

export const filesOf = (pattern: string) =>
  globSync(pattern, { cwd: fromApp(), ignore: ['ios/{Pods,build}/**'] }).sort();

/** The first group of each match. */
export const found = (text: string, pattern: RegExp) =>
  [...text.matchAll(pattern)].map((match) => match[1]);

export const syntaxOf = (path: string, text = read(path)) =>
  parse(path.endsWith('.kt') ? 'kotlin' : 'swift', text).root();

const SCREEN_LINKS = filesOf('src/navigation/**/*.ts')
  .flatMap((file) => found(read(file), /path: '([^']+)'/g))
  .map((path) => new RegExp(`^rafta://${path.replace(/:[^/]+/g, '[^/]+')}($|\\?)`));

export const leadsToScreen = (link: string) => SCREEN_LINKS.some((screen) => screen.test(link));
