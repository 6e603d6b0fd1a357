import { existsSync } from 'node:fs';
import { basename, posix } from 'node:path';
import { parse as parseProject } from '@bacons/xcode/json';
import plist from '@expo/plist';
import { fonts } from '@rafta/tokens';
import { APP_LANGUAGES } from '@rafta/types';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { fromApp } from '../../phone/paths';
import { filesOf, found, read, readInPackage } from './sources';

const { objects, rootObject } = parseProject(read('ios/Rafta.xcodeproj/project.pbxproj'));
const project = objects[rootObject];
const each = (ids) => ids.map((id) => objects[id]);
const plistAt = (path) => plist.parse(read(`ios/${path}`));

const paths = new Map<string, string>();
(function walk(id, folder) {
  const { isa, path = '', name, children = [] } = objects[id];
  paths.set(id, posix.join(folder, isa === 'PBXVariantGroup' ? `en.lproj/${name}` : path));
  for (const child of children) walk(child, posix.join(folder, path));
})(project.mainGroup, 'ios');

const targets = each(project.targets).map((target) => {
  const filesIn = (phase) =>
    each(target.buildPhases)
      .filter(({ isa }) => isa === `PBX${phase}BuildPhase`)
      .flatMap(({ files }) => each(files).map(({ fileRef }) => paths.get(fileRef)));
  const configurations = each(objects[target.buildConfigurationList].buildConfigurations);
  const settings = configurations.map(({ buildSettings }) => buildSettings);
  return {
    ...target,
    settings,
    info: plistAt(settings[0].INFOPLIST_FILE),
    sources: filesIn('Sources'),
    resources: filesIn('Resources'),
    embedded: filesIn('CopyFiles'),
    code: filesIn('Sources')
      .map(read)
      .join('\n')
      .replace(/\s\/\/.*/g, ''),
  };
});
const [app, widgets, share] = targets;

const typesIn = (code) => found(code, /^(?:public |final )*(?:struct|enum|class) (\w+)/gm);
const allTypes = typesIn(filesOf('ios/**/*.swift').map(read).join('\n'));

describe.each(targets)('$name', ({ name, settings, info, sources, resources, code }) => {
  test('builds every file in its folder, and the shared ones that it uses', () => {
    expect(sources).toEqual(expect.arrayContaining(filesOf(`ios/${name}/*.{swift,mm}`)));
    const own = filesOf(`ios/${name}/{*.{js,storyboard,xcprivacy},en.lproj/*,*/Contents.json}`);
    expect(resources).toEqual(
      expect.arrayContaining(own.map((file) => file.replace('/Contents.json', ''))),
    );
    expect(resources.filter((file) => !existsSync(fromApp(file)))).toEqual([]);
    const used = allTypes.filter((type) => new RegExp(`\\b${type}\\b`).test(code));
    expect(typesIn(code).sort()).toEqual(used.sort());
  });

  test('shares the app’s id, App Group and version', () => {
    const group = found(read('ios/Shared/AppGroup.swift'), /identifier = "(.*)"/g);
    for (const setting of settings) {
      expect(setting.PRODUCT_BUNDLE_IDENTIFIER).toMatch(/^app\.rafta(\.\w+)?$/);
      expect(read('ios/Podfile')).toContain(`:ios, '${setting.IPHONEOS_DEPLOYMENT_TARGET}'`);
      expect(setting).not.toHaveProperty('MARKETING_VERSION');
      const entitlements = plistAt(setting.CODE_SIGN_ENTITLEMENTS);
      expect(entitlements['com.apple.security.application-groups']).toEqual(group);
    }
    expect(info.CFBundleShortVersionString).toBe('$(MARKETING_VERSION)');
    expect(info.CFBundleVersion).toBe('$(CURRENT_PROJECT_VERSION)');
  });

  test('holds the fonts, colours and pictures that it names', () => {
    const bundled = resources.filter((file) => file.endsWith('.ttf')).map((file) => basename(file));
    const named = name === app.name ? Object.values(fonts) : found(code, /custom\("(.*?)"/g);
    expect(bundled).toEqual(named.map((font) => `${font}.ttf`).sort());
    expect(info.UIAppFonts ?? []).toEqual(bundled);

    const storyboards = filesOf(`ios/${name}/*.storyboard`).map(read).join();
    const assets = [
      ...found(code, /\b(?:Color|Image)\("(\w+)"\)/g),
      ...found(storyboards, /<(?:image|namedColor) name="(\w+)"/g),
    ];
    for (const asset of assets) {
      expect(filesOf(`ios/${name}/Images.xcassets/${asset}.*/Contents.json`)).toHaveLength(1);
    }
  });

  test.each(APP_LANGUAGES)('has each of its texts in %s', (language) => {
    const [file] = filesOf(`ios/${name}/${language}.lproj/*.strings`);
    const wanted = [
      ...found(code, /String\(localized: "(\w+)"\)/g),
      ...Object.keys(info).filter((key) => key.endsWith('UsageDescription')),
    ];
    expect(found(read(file), /^"(\w+)" = "[^"]+";$/gm).sort()).toEqual(wanted.sort());
    expect([...paths.values()]).toContain(file);
    expect(project.knownRegions).toContain(language);
  });
});

test('the project refers to no object that it lacks, and leaves no source out', () => {
  const ids = found(JSON.stringify(objects), /"([\dA-F]{24})"/g);
  expect(ids.filter((id) => !objects[id])).toEqual([]);
  const built = new Set(targets.flatMap(({ sources }) => sources));
  expect(built).toEqual(new Set(filesOf('ios/**/*.{swift,mm}')));
});

test('the app builds and embeds both extensions', () => {
  const names = [widgets.name, share.name];
  expect(each(app.dependencies).map(({ target }) => objects[target].name)).toEqual(names);
  expect(app.embedded).toEqual(names.map((name) => `ios/${name}.appex`));
  expect(widgets.info.NSExtension.NSExtensionPointIdentifier).toBe('com.apple.widgetkit-extension');
  expect(found(read('ios/RaftaWidgets/AllWidgets.swift'), /(\w+)\(\)/g)).toEqual(
    found(widgets.code, /struct (\w+): Widget \{/g),
  );

  const { NSExtensionPrincipalClass, NSExtensionAttributes } = share.info.NSExtension;
  expect(typesIn(share.code)).toContain(NSExtensionPrincipalClass.split('.')[1]);
  const script = NSExtensionAttributes.NSExtensionJavaScriptPreprocessingFile;
  expect(share.resources).toContain(`ios/RaftaShare/${script}.js`);
});

test('the app declares what the system and the store ask for', async () => {
  expect(app.info).toMatchObject({ NSSupportsLiveActivities: true, UIBackgroundModes: ['audio'] });
  expect(Object.values(app.info.NSAppTransportSecurity)).toEqual([false, false]);
  expect(app.info.CFBundleURLTypes[0].CFBundleURLSchemes).toEqual(['rafta']);
  expect(app.resources).toContain(`ios/Rafta/${app.info.UILaunchStoryboardName}.storyboard`);
  expect(app.code).toContain(`initWithStoryboard("${app.info.UILaunchStoryboardName}"`);
  const { version } = JSON.parse(read('package.json'));
  expect(read('ios/Settings.xcconfig')).toContain(`MARKETING_VERSION = ${version}\n`);
  expect(plistAt('Rafta/PrivacyInfo.xcprivacy').NSPrivacyTracking).toBe(false);

  const [icon] = filesOf('ios/Rafta/Images.xcassets/AppIcon.appiconset/*.png');
  expect(await sharp(fromApp(icon)).metadata()).toMatchObject({ width: 1024, hasAlpha: false });
});

test('the app starts in one scene, and gives Expo’s delegate all that it asks for', () => {
  const manifest = app.info.UIApplicationSceneManifest;
  expect(manifest.UIApplicationSupportsMultipleScenes).toBe(false);
  const [delegate] = found(app.code, /class (\w+): ExpoAppSceneDelegate/g);
  expect(manifest.UISceneConfigurations.UIWindowSceneSessionRoleApplication).toMatchObject([
    { UISceneDelegateClassName: `$(PRODUCT_MODULE_NAME).${delegate}` },
  ]);

  const expo = (name) => readInPackage('expo', `ios/AppDelegates/${name}.swift`);
  const [base, provider] = found(expo('ExpoAppSceneDelegate'), /[dD]elegate as\? (\w+)/g);
  expect(app.code).toContain(`class AppDelegate: ${base}, ${provider} {`);
  const required = found(expo(provider), /var (\w+): \S+ \{ get/g);
  expect(required).toContain('reactNativeFactoryModuleName');
  expect(found(read('ios/Rafta/AppDelegate.swift'), /^ {2}(?:var|let) (\w+)/gm)).toEqual(
    expect.arrayContaining(required),
  );
  const { name } = JSON.parse(read('app.json'));
  expect(app.code).toContain(`reactNativeFactoryModuleName = "${name}"`);
  // A window without a scene stays black.
  expect(app.code).not.toMatch(/UIWindow\(frame|startReactNative/);
});
