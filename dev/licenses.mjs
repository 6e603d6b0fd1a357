// Gathers the notices of the libraries in the app, for its Licences screen.
import { existsSync, readdirSync, readFileSync, realpathSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';

const APP = join(import.meta.dirname, '../apps/mobile');
export const LICENSES_FILE = join(APP, 'assets/licenses.json');

/** React Native and Expo depend on these only to build, so none of their code ships. */
const BUILD_TOOLS =
  /^(@types\/|@babel\/(?!runtime)|babel-|metro-(?!runtime)|@expo\/(cli|config|fingerprint|image-utils|metro|env|local-build)|expo-modules-autolinking|@react-native\/(codegen|community-cli|gradle)|@react-native-community\/cli|hermes-compiler|@napi-rs\/|(prettier|sharp|yargs)$)/;
const NOTICE_FILE = /^(licen[cs]e|copying|notice|third.?party.?notices)/i;

const read = (...path) => readFileSync(join(...path), 'utf8').trim();
const manifestIn = (folder) => JSON.parse(read(folder, 'package.json'));

function findPackage(name, from) {
  const folders = createRequire(join(from, 'package.json')).resolve.paths(`${name}/`);
  return realpathSync(folders.map((folder) => join(folder, name)).find(existsSync));
}

export function writeLicenses() {
  const serviceWorker = Object.keys(manifestIn(APP).devDependencies)
    .filter((name) => /^workbox-(?!build)/.test(name))
    .map((name) => findPackage(name, APP));
  const folders = new Set([APP, ...serviceWorker]);
  const fonts = { license: 'OFL-1.1', notice: read(APP, 'assets/fonts/OFL.txt'), homepage: '' };
  // The package that carries these models names only its own licence.
  const models = {
    license: 'Apache-2.0',
    notice: '',
    homepage: 'https://github.com/PaddlePaddle/PaddleOCR',
  };
  const libraries = new Map([
    ['Geist, Geist Mono, Space Grotesk', fonts],
    ['PaddleOCR', models],
  ]);

  for (const folder of folders) {
    const { name, license, licenses, homepage = '', dependencies = {} } = manifestIn(folder);
    for (const each of Object.keys(dependencies)) {
      if (!BUILD_TOOLS.test(each)) folders.add(findPackage(each, folder));
    }
    if (name.startsWith('@rafta/')) continue;
    const notice = readdirSync(folder, { withFileTypes: true })
      .filter((entry) => entry.isFile() && NOTICE_FILE.test(entry.name))
      .map((file) => read(folder, file.name))
      .join('\n\n');
    libraries.set(name, { license: license ?? licenses?.[0].type ?? '', notice, homepage });
  }
  const names = [...libraries.keys()].sort(new Intl.Collator('en').compare);
  writeFileSync(
    LICENSES_FILE,
    JSON.stringify(names.map((name) => ({ name, ...libraries.get(name) }))),
  );
}
