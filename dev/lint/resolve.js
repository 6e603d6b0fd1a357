import { posix } from 'node:path';

/** Where an import leads, as a path from the repository's root without an extension. */
export function resolveImport(file, source) {
  if (source.startsWith('.')) return posix.join(posix.dirname(file), source);
  if (source.startsWith('@/')) return `${file.split('/', 2).join('/')}/src/${source.slice(2)}`;
  const [, workspace, path] = /^@rafta\/([^/]+)(.*)/.exec(source) ?? [];
  if (!workspace) return `node_modules/${source}`;
  if (['dev', 'adapters'].includes(workspace)) return workspace + path;
  return `${['mobile', 'web'].includes(workspace) ? 'apps' : 'packages'}/${workspace}/src${path}`;
}
