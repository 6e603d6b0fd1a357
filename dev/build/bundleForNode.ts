import { build } from 'esbuild';

// Bundled CommonJS libraries still call `require` for Node's own modules.
const REQUIRE = `import { createRequire as requireFrom } from 'node:module';
const require = requireFrom(import.meta.url);`;

/** Makes TypeScript into `<outdir>/<name>.js`, which plain Node runs with no loader. */
export async function bundleForNode(
  entryPoints: Record<string, string>,
  outdir: string,
): Promise<void> {
  await build({
    entryPoints,
    outdir,
    bundle: true,
    splitting: true,
    minifyWhitespace: true,
    minifySyntax: true,
    platform: 'node',
    target: 'node20',
    format: 'esm',
    banner: { js: REQUIRE },
    external: ['better-sqlite3', 'next', 'nodemailer', 'pg', 'pino', 'sharp'],
  });
}
