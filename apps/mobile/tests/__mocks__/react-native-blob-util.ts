import { disk } from '../doubles/disk';

const { files, folders } = disk;
const under = (folder) => [...files.keys()].filter((path) => path.startsWith(`${folder}/`));

/** As strict as the stricter platform at each call. */
const fs = {
  dirs: { DocumentDir: '/data/Documents' },
  exists: async (path) => files.has(path) || folders.has(path),
  ls: async (folder) => under(folder).map((path) => path.slice(folder.length + 1)),
  async mkdir(folder) {
    if (folders.has(folder)) throw new Error(`Folder '${folder}' already exists`);
    folders.add(folder);
  },
  async cp(from, to) {
    if (!files.has(from)) throw new Error(`No such file '${from}'`);
    if (files.has(to)) throw new Error(`'${to}' already exists`);
    files.set(to, files.get(from));
  },
  async mv(from, to) {
    await fs.cp(from, to);
    files.delete(from);
  },
  async unlink(path) {
    for (const file of [path, ...under(path)]) files.delete(file);
    folders.delete(path);
  },
};

export default { fs };
