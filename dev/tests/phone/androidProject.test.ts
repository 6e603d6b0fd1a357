import { existsSync } from 'node:fs';
import { basename, dirname } from 'node:path';
import { load } from 'cheerio';
import { XMLValidator } from 'fast-xml-parser';
import { describe, expect, test } from 'vitest';
import { ANDROID_MAIN, fromApp } from '../../phone/paths';
import { filesOf, found, KOTLIN, read } from './sources';

const RES = `${ANDROID_MAIN}/res`;
const XML_FILES = filesOf(`${ANDROID_MAIN}/**/*.xml`);
const KOTLIN_FILES = filesOf(`${KOTLIN}/**/*.kt`);
const REMOTE_VIEWS = ['FrameLayout', 'LinearLayout', 'TextView', 'ImageView', 'ProgressBar'];

const xmlAt = (path) => load(read(path), { xml: true });
const valuesOf = (elements, name = 'android:name') =>
  elements.toArray().map(({ attribs }) => attribs[name]);
const manifest = xmlAt(`${ANDROID_MAIN}/AndroidManifest.xml`);

/** Top-level classes, objects and functions, by their full names. */
const declared = KOTLIN_FILES.flatMap((file) => {
  const [folder] = found(read(file), /^package (.*)/gm);
  return found(read(file), /^(?:class|object|fun) (\w+)/gm).map((name) => `${folder}.${name}`);
});

test('every XML file is well formed', () => {
  expect(XML_FILES.filter((file) => XMLValidator.validate(read(file)) !== true)).toEqual([]);
});

test('every resource that is named exists, and every one that exists is named', () => {
  const xml = XML_FILES.map(read).join();
  const files = filesOf(`${RES}/*/*`).filter((file) => !file.includes('/values'));
  const resources = [
    ...files.map(
      (file) => `${basename(dirname(file)).split('-')[0]}/${basename(file).split('.')[0]}`,
    ),
    ...found(xml, /<((?:string|color|style) name="[\w.]+)"/g).map((tag) =>
      tag.replace(' name="', '/'),
    ),
    ...found(xml, /@\+(id\/\w+)/g),
  ];
  const inKotlin = found(KOTLIN_FILES.map(read).join(), /(?<!android\.)\bR\.(\w+\.\w+)/g);
  // AppCompat supplies those that begin with abc_.
  const named = [
    ...found(xml, /@(\w+\/(?!abc_)[\w.]+)/g),
    ...inKotlin.map((id) => id.replace('.', '/')),
  ];
  expect(new Set(named)).toEqual(new Set(resources));
  for (const icon of found(filesOf('src/device/*.ts').map(read).join(), /smallIcon: '(\w+)'/g)) {
    expect(resources).toContain(`drawable/${icon}`);
  }
});

test('each text is in Turkish too', () => {
  const namesIn = (folder) =>
    valuesOf(xmlAt(`${RES}/${folder}/strings.xml`)('string:not([translatable])'), 'name');
  expect(namesIn('values-tr')).toEqual(namesIn('values'));
});

test('the manifest and the imports name classes that exist, in their packages’ folders', () => {
  expect(read('android/app/build.gradle')).toContain('namespace "app.rafta"');
  const generated = ['app.rafta.R', 'app.rafta.specs.NativeRaftaSystemSpec'];
  const named = [
    ...valuesOf(manifest('application, activity, receiver')).map((name) => `app.rafta${name}`),
    ...KOTLIN_FILES.flatMap((file) => found(read(file), /^import (app\.rafta\..*)/gm)),
  ];
  expect(named.filter((name) => ![...declared, ...generated].includes(name))).toEqual([]);
  for (const file of KOTLIN_FILES) {
    const folder = dirname(file).split('/java/')[1];
    expect(read(file)).toMatch(`package ${folder.replaceAll('/', '.')}\n`);
  }
  expect(read(`${KOTLIN}/MainActivity.kt`)).toContain(`"${JSON.parse(read('app.json')).name}"`);
});

describe.each(['Book', 'Goal', 'Quote'])('the %s widget', (name) => {
  test('draws the layout that it declares, with views that a launcher accepts', () => {
    const info = manifest(`receiver[android\\:name=".widgets.${name}Widget"] meta-data`);
    const provider = xmlAt(`${RES}/${info.attr('android:resource').slice(1)}.xml`);
    const layoutName = provider('appwidget-provider').attr('android:initialLayout').slice(1);
    const layout = xmlAt(`${RES}/${layoutName}.xml`)('*');
    expect(REMOTE_VIEWS).toEqual(expect.arrayContaining(layout.toArray().map((view) => view.name)));

    const source = ['Widgets', 'CardViews'].map((file) => read(`${KOTLIN}/widgets/${file}.kt`));
    const bodyOf = (start) => found(source.join(), new RegExp(`^(${start}.*?^\\})`, 'gms'))[0];
    const own = bodyOf(`class ${name}Widget`);
    const progress = own.includes('showProgress') ? bodyOf('fun RemoteViews.showProgress') : '';
    const filled = found(own + bodyOf('fun cardViews') + progress, /R\.id\.(\w+)/g);
    expect(own).toContain(`R.${layoutName.replace('/', '.')},`);
    const ids = valuesOf(layout.filter('[android\\:id]'), 'android:id').map((id) => basename(id));
    expect(new Set(filled)).toEqual(new Set(ids));
  });
});

test('each permission that a library asks for is either declared or removed', () => {
  const { dependencies } = JSON.parse(read('package.json'));
  const asked = Object.keys(dependencies)
    .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter((file) => existsSync(fromApp(file)))
    .flatMap((file) => valuesOf(xmlAt(file)('uses-permission')));
  expect(asked).toContain('android.permission.WRITE_EXTERNAL_STORAGE');
  expect(valuesOf(manifest('uses-permission'))).toEqual(expect.arrayContaining(asked));
  const kept = valuesOf(manifest('uses-permission:not([tools\\:node])'));
  expect(kept.join()).not.toMatch(/STORAGE|EXACT_ALARM|LOCATION|RECORD_AUDIO|CONTACTS/);
});

test('links and shares reach the app, and a release has its own key and no plain HTTP', () => {
  const dataOf = (name) => manifest(`activity[android\\:name$="${name}"] data`).attr();
  expect(dataOf('MainActivity')).toEqual({ 'android:scheme': 'rafta' });
  expect(dataOf('ShareActivity')).toEqual({ 'android:mimeType': 'text/plain' });
  expect(valuesOf(manifest('activity, receiver'), 'android:exported')).not.toContain(undefined);
  const cleartext = manifest('application').attr('android:usesCleartextTraffic');
  expect(cleartext).toBe('${usesCleartextTraffic}');
  expect(read('android/app/build.gradle')).toMatch(/release \{\s+signingConfig = \w+\.release/);
});
