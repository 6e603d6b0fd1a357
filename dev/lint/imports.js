import { posix, relative, sep } from 'node:path';

/** Each app's folders, highest first. A folder imports only from its own row and those below. */
const LAYERS = {
  mobile: [
    ['navigation'],
    ['screens'],
    ['features'],
    ['entities'],
    ['routes'],
    ['components'],
    ['state'],
    ['api'],
    ['device'],
    ['theme', 'i18n', 'lib'],
  ],
  web: [['app'], ['server']],
};

/** These reach the phone's or the browser's own abilities, and most crash on the other. */
const DEVICE_LIBRARIES = [
  /^react-native-(blob-util|bootsplash|haptic-feedback|image-picker|keychain|localize|nitro|pdf)/,
  /^react-native-(share|track-player|view-shot|vision-camera)/,
  /^@(invertase|notifee|react-native-(community|documents|google-signin|ml-kit))\//,
  /^expo-(asset|file-system|gl)/,
  /^(html2canvas-pro|idb-keyval|pdfjs-dist|@?tesseract\.js|zxing-wasm)/,
];

const workspaceOf = (path) => /^(dev|adapters|(apps|packages)\/[^/]+)/.exec(path)?.[0];

/** -1 for an app's entry files, which stand above every folder. */
function layerOf(path) {
  const [, app, folder] = /^apps\/(\w+)\/src\/([^/]+)/.exec(path) ?? [];
  return LAYERS[app]?.findIndex((row) => row.includes(folder));
}

function targetOf(file, source) {
  if (source.startsWith('.')) return posix.join(posix.dirname(file), source);
  return source
    .replace(/^(?!@rafta\/)/, 'node_modules/')
    .replace(/^@rafta\/(mobile|web)/, 'apps/$1/src')
    .replace(/^@rafta\/(dev|adapters)/, '$1');
}

/** A rule that asks `objection` about every import, export-from and require. */
const importRule = (objection) => ({
  create(context) {
    const file = relative(context.cwd, context.filename).replaceAll(sep, '/');
    function check(node) {
      if (typeof node?.value !== 'string') return;
      const message = objection({ file, source: node.value, target: targetOf(file, node.value) });
      if (message) context.report({ node, message });
    }
    return {
      'ImportDeclaration, ImportExpression, ExportAllDeclaration, ExportNamedDeclaration': (node) =>
        check(node.source),
      'CallExpression[callee.name="require"]': (node) => check(node.arguments[0]),
    };
  },
});

export const importRules = {
  'import-direction': importRule(({ file, target }) => {
    if (target.startsWith('apps/') && workspaceOf(target) !== workspaceOf(file)) {
      return 'Nothing imports an app. Move what is shared into packages/.';
    }
    return layerOf(target) < layerOf(file) && 'Imports run downward: see docs/build.md.';
  }),

  'no-dev-imports': importRule(
    ({ target }) =>
      ['dev', 'adapters'].includes(workspaceOf(target)) &&
      'Shipped source holds only the interface. Supply this from an entry file or a setting.',
  ),

  'device-libraries': importRule(
    ({ file, source }) =>
      !file.startsWith('apps/mobile/src/device/') &&
      DEVICE_LIBRARIES.some((library) => library.test(source)) &&
      'Reach this library through a module in src/device.',
  ),
};
