// npm runs this to build a package that it installs from git, and also after every install inside
// a checkout, where there is nothing to do.
import { execSync } from 'node:child_process';
import { realpathSync } from 'node:fs';
import { sep } from 'node:path';

const folder = (path) => realpathSync(path) + sep;

if (!folder(process.env.INIT_CWD ?? '.').startsWith(folder('.'))) {
  execSync('npm run build', { stdio: 'inherit' });
}
