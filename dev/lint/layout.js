// The layout that docs/architecture.md describes.

const APP = 'apps/mobile/src';
const SERVER = 'apps/web/src/server';

/** The folders in each folder, highest first. One imports only from its own row and those below. */
const LAYERS = {
  [APP]: [
    ['startup'],
    ['navigation'],
    ['screens'],
    ['features'],
    ['entities'],
    ['components'],
    ['state'],
    ['api'],
    ['device'],
    ['theme', 'i18n', 'lib'],
  ],
  'apps/web/src': [['app'], ['server']],
  [SERVER]: [['host'], ['modules'], ['platform']],
  packages: [['formats'], ['logic'], ['sync', 'types', 'tokens']],
};

/** All that the design system may take from the packages and from the app's state. */
const DOMAIN_FREE = /^packages\/(tokens|logic\/src\/text)|\/state\/(toasts|showError)$/;
const DOMAIN = new RegExp(`^(packages/|${APP}/(state/|api/|lib/navigation))`);

export const workspaceOf = (path) => /^(dev|adapters|(apps|packages)\/[^/]+)/.exec(path)?.[0];

/** The name of the entry in `parent` that holds the path, if one does. */
const entryIn = (parent, path) =>
  path.startsWith(`${parent}/`) ? path.slice(parent.length + 1).split('/')[0] : undefined;

/** An entry that is in no row, such as an entry file, stands above all rows. */
function isUpward(file, target) {
  return Object.entries(LAYERS).some(([parent, rows]) => {
    const [from, to] = [file, target].map((path) => entryIn(parent, path));
    const rowOf = (entry) => rows.findIndex((row) => row.includes(entry));
    return from && to && rowOf(to) < rowOf(from);
  });
}

/** Why a file may not depend on the target, if it may not. Both are paths from the root. */
export function layoutProblem(file, target) {
  if (target.startsWith('apps/') && workspaceOf(target) !== workspaceOf(file)) {
    return 'Nothing imports an app. Move what is shared into packages/.';
  }
  if (isUpward(file, target)) return 'Dependencies run downward: see docs/architecture.md.';
  const [from, to] = [file, target].map((path) => entryIn(`${APP}/features`, path));
  if (from && to && from !== to) {
    return 'Features meet only in screens. Take this as a prop, or move it to entities/.';
  }
  if (entryIn(APP, file) === 'components' && DOMAIN.test(target) && !DOMAIN_FREE.test(target)) {
    return 'A component knows no record or route. Take this as a prop, or move to entities/.';
  }
  return undefined;
}
