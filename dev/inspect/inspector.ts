/** The default export of kinds/<kind>.ts: one of the product's own readers, run on a file. */
export interface Inspector {
  /** The names of its `--option VALUE` flags. */
  options?: string[];
  /** Gives, or promises, the file's line of JSON. */
  read(file: { path: string; bytes: Buffer; options: Record<string, string | undefined> }): unknown;
}
