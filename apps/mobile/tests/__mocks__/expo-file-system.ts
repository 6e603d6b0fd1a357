import { disk } from '../doubles/disk';

export class File {
  path: string;

  constructor(uri) {
    this.path = decodeURIComponent(new URL(uri).pathname);
  }

  async bytes() {
    if (!disk.files.has(this.path)) throw new Error('The file does not exist');
    return disk.files.get(this.path);
  }

  get exists() {
    return disk.files.has(this.path);
  }

  delete() {
    if (!disk.files.delete(this.path)) throw new Error('The file does not exist');
  }

  write(bytes) {
    disk.files.set(this.path, bytes);
  }
}
