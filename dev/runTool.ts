import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { delimiter, join } from 'node:path';
import { ROOT } from './paths';

interface ToolOptions {
  cwd?: string;
  env?: Record<string, string | undefined>;
  /** Holds the output back, and shows it only on failure. */
  quiet?: boolean;
}

/** Runs a command line with the workspace's tools on the PATH. */
export async function runTool(
  command: string,
  { cwd = ROOT, env, quiet }: ToolOptions = {},
): Promise<void> {
  const tools = [cwd, ROOT].map((dir) => join(dir, 'node_modules/.bin'));
  const child = spawn(command, {
    cwd,
    shell: true,
    stdio: quiet ? 'pipe' : 'inherit',
    env: { ...process.env, PATH: [...tools, process.env.PATH].join(delimiter), ...env },
  });
  const output: Buffer[] = [];
  for (const stream of [child.stdout, child.stderr]) {
    stream?.on('data', (chunk: Buffer) => output.push(chunk));
  }
  await once(child, 'close');
  if (child.exitCode !== 0) {
    throw new Error(`"${command}" failed.\n${Buffer.concat(output).toString()}`.trim());
  }
}
