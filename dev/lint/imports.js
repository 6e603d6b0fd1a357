import { basename, relative, sep } from 'node:path';
import { globSync } from 'tinyglobby';
import { layoutProblem, workspaceOf } from './layout.js';
import { resolveImport } from './resolve.js';

/** These reach the phone's or the browser's own abilities, and most crash on the other. */
const DEVICE_LIBRARIES = [
  /^react-native-(blob-util|bootsplash|haptic-feedback|image-picker|keychain|localize|nitro|pdf)/,
  /^react-native-(share|track-player|view-shot|vision-camera)/,
  /^@(invertase|notifee|react-native-(community|documents|google-signin|ml-kit))\//,
  /^expo-(asset|file-system|gl)/,
  /^(html2canvas-pro|idb-keyval|onnxruntime-web|pdfjs-dist|@?tesseract\.js|zxing-wasm)/,
];

/** Each i18next namespace is the file of that name in a `strings` folder. */
const STRINGS_FILES = new Map(
  globSync('apps/mobile/src/**/strings/*.ts', { cwd: new URL('../..', import.meta.url) }).map(
    (file) => [basename(file, '.ts'), file],
  ),
);

const fileOf = (context) => relative(context.cwd, context.filename).replaceAll(sep, '/');

/** A rule that asks `problemOf` about every import, export-from and require. */
const importRule = (problemOf) => ({
  create(context) {
    const file = fileOf(context);
    function check(node) {
      if (typeof node?.value !== 'string') return;
      const source = node.value;
      const message = problemOf({ file, source, target: resolveImport(file, source) });
      if (message) context.report({ node, message });
    }
    return {
      'ImportDeclaration, ImportExpression, TSImportType': (node) => check(node.source),
      'ExportAllDeclaration, ExportNamedDeclaration': (node) => check(node.source),
      'CallExpression[callee.name="require"]': (node) => check(node.arguments[0]),
    };
  },
});

/** Naming a namespace counts as importing its file. */
const ownStrings = {
  create(context) {
    function check(node, namespace) {
      const strings = STRINGS_FILES.get(namespace);
      if (strings && layoutProblem(fileOf(context), strings)) {
        context.report({ node, message: 'Use this area’s own strings, or the shared ones below.' });
      }
    }
    function checkNames(node) {
      for (const name of node?.elements ?? [node]) check(name, name?.value);
    }
    const checkKey = (node, key) => check(node, /^(\w+):/.exec(key)?.[1]);
    const translation = 'CallExpression:matches([callee.name="t"], [callee.property.name="t"])';
    return {
      'CallExpression[callee.name="useTranslation"]': (node) => checkNames(node.arguments[0]),
      'CallExpression[callee.property.name="getFixedT"]': (node) => checkNames(node.arguments[1]),
      'Property[key.name="ns"], JSXAttribute[name.name="ns"]': (node) => checkNames(node.value),
      [`${translation} Literal`]: (node) => checkKey(node, node.value),
      [`${translation} TemplateElement`]: (node) => checkKey(node, node.value.raw),
    };
  },
};

export const importRules = {
  'import-direction': importRule(({ file, target }) => layoutProblem(file, target)),

  'own-strings': ownStrings,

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
