import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { globSync } from 'tinyglobby';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { fromRoot } from '../../paths';
import { straysAmong } from '../../phone/bundle/strays';
import { fromApp, inPackage, PLATFORMS } from '../../phone/paths';
import { found, KOTLIN, read } from './sources';

const { dependencies, codegenConfig } = JSON.parse(read('package.json'));

const node = (args: string[], env = {}) =>
  execFileSync(process.execPath, args, {
    cwd: fromApp(),
    encoding: 'utf8',
    stdio: 'pipe',
    env: { ...process.env, ...env },
  });

describe.each(PLATFORMS)('autolinking on %s', (platform) => {
  const autolink = (command, target) =>
    JSON.parse(node([inPackage('expo', 'bin/autolinking'), command, '--json', '-p', target]));

  test('finds every library that has native code', () => {
    const modules = autolink('resolve', platform === 'ios' ? 'apple' : platform).modules;
    const linked = [
      ...Object.keys(autolink('react-native-config', platform).dependencies),
      ...modules.map(({ packageName }) => packageName),
    ];
    const project = platform === 'ios' ? '{,ios/}*.podspec' : 'android/build.gradle*';
    const native = Object.keys(dependencies).filter(
      (name) => globSync(project, { cwd: fromApp('node_modules', name) }).length > 0,
    );
    expect(native.filter((name) => !linked.includes(name) && name !== 'react-native')).toEqual([]);
    expect(native).toEqual(expect.arrayContaining(['expo-image', 'react-native-pdf']));
  });
});

describe('the generated signatures', () => {
  const output = mkdtempSync(join(tmpdir(), 'rafta-'));
  const generated = (path) => readFileSync(join(output, path), 'utf8');
  const squeezed = (text) => text.replace(/\s+/g, ' ').trim();

  beforeAll(() => {
    const schema = join(output, 'schema.json');
    const combine = 'lib/cli/combine/combine-js-to-schema-cli.js';
    node([inPackage('@react-native/codegen', combine), schema, codegenConfig.jsSrcsDir]);
    for (const platform of PLATFORMS) {
      node([
        inPackage('react-native', 'scripts/generate-specs-cli.js'),
        `--platform=${platform}`,
        `--schemaPath=${schema}`,
        `--outputDir=${output}`,
        `--libraryName=${codegenConfig.name}`,
        `--libraryType=${codegenConfig.type}`,
        `--javaPackageName=${codegenConfig.android.javaPackageName}`,
      ]);
    }
  });
  afterAll(() => rmSync(output, { recursive: true }));

  test('are the ones that Kotlin overrides', () => {
    const java = generated('java/app/rafta/specs/NativeRaftaSystemSpec.java');
    const wanted = found(java, /abstract void (.*);/g).map((method) =>
      method.replace(/(\w+) (\w+)/g, '$2: $1'),
    );
    expect(wanted).toContain('writeSnapshot(json: String, promise: Promise)');
    expect(found(read(`${KOTLIN}/RaftaSystemModule.kt`), /override fun (.*?\))/g)).toEqual(wanted);
    expect(read(`${KOTLIN}/MainApplication.kt`)).toContain('add(RaftaPackage())');
  });

  test('are the ones that Objective-C++ hands on and Swift answers', () => {
    const header = 'RaftaSpecs/RaftaSpecs.h';
    const [protocol] = found(generated(header), /@protocol NativeRaftaSystemSpec(.*?)@end/gs);
    const wanted = found(protocol, /- \(void\)([^;]+);/g).map(squeezed);
    expect(wanted).toHaveLength(8);

    const bridge = read('ios/Rafta/RaftaSystemModule.mm');
    expect(bridge).toContain(`#import <${header}>`);
    expect(found(bridge, /- \(void\)([^{]+)\{/g).map(squeezed)).toEqual(wanted);
    expect(found(bridge, /\[\[RaftaSystemWork new\] (.*)\];/g)).toEqual(
      wanted.map((method) => method.replace(/\(.*?\)/g, '')),
    );
    expect(generated(header)).toContain(found(bridge, /make_shared<facebook::react::(\w+)>/g)[0]);
    expect(codegenConfig.ios.modulesProvider).toEqual({
      [found(bridge, /return @"(\w+)"/g)[0]]: found(bridge, /@implementation (\w+)/g)[0],
    });

    expect(found(read('ios/Rafta/RaftaSystemWork.swift'), /@objc\((.*)\)/g)).toEqual([
      found(bridge, /@interface (\w+)/g)[0],
      ...wanted.map((method) => found(method, /(\w+:)/g).join('')),
    ]);
  });
});

test('a release is bundled only for a server behind HTTPS', () => {
  const configure = (address) => () =>
    node(['-e', "require('@babel/core').loadPartialConfig({ envName: 'production' })"], {
      RAFTA_SERVER_URL: address,
    });
  expect(configure('')).toThrow('RAFTA_SERVER_URL');
  expect(configure('http://rafta.example')).toThrow('https://');
  expect(configure('https://rafta.example')).not.toThrow();
});

test('of the builder’s environment, only the server’s address enters the app', () => {
  const source = 'use(process.env.RAFTA_SERVER_URL, process.env.RAFTA_KEY_PASSWORD)';
  const compiled = node(
    ['-p', `require('@babel/core').transformSync('${source}', { filename: 'index.js' }).code`],
    { RAFTA_SERVER_URL: 'https://rafta.example', RAFTA_KEY_PASSWORD: 'secret' },
  );
  expect(compiled).toContain('https://rafta.example');
  expect(compiled).not.toContain('secret');
});

test('the bundle check picks out stand-ins and browser libraries', () => {
  const strays = [
    'dev/app/billing.ts',
    'apps/mobile/src/device/keychain.web.ts',
    'node_modules/.pnpm/pdfjs-dist@5/node_modules/pdfjs-dist/build/pdf.mjs',
  ];
  const shipped = [
    'apps/mobile/src/device/keychain.ts',
    'node_modules/.pnpm/expo@57_react-dom@19_react-native-web@0/node_modules/expo/src/Expo.ts',
  ];
  expect(straysAmong([...strays, ...shipped].map((file) => fromRoot(file)))).toEqual(strays);
});
