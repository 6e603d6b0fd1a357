// Fails on circular imports in the shipped source under the working directory. This is no ESLint
// rule, as ESLint caches a result for each file and a cycle depends on other files.
import { readFileSync } from 'node:fs';
import { alg, Graph } from '@dagrejs/graphlib';
import { globSync } from 'tinyglobby';
import ts from 'typescript';
import { resolveImport } from './resolve.js';

const files = globSync('{apps/*,packages/*,adapters}/src/**/*.{ts,tsx}').sort();
const moduleOf = (file) => file.replace(/(\.web)?\.tsx?$/, '');
const modules = new Set(files.map(moduleOf));

/** The two entries, each a file or a folder, that hold two modules in their nearest common folder. */
function siblingsOf(...pair) {
  const [from, to] = pair.map((module) => module.split(/(?<=\/)/));
  const depth = from.findIndex((name, index) => name !== to[index]) + 1;
  return [from, to].map((names) => names.slice(0, depth).join(''));
}

// Any cycle of files is also a cycle of siblings, so one graph finds both.
const graph = new Graph();
for (const file of files) {
  for (const { fileName } of ts.preProcessFile(readFileSync(file, 'utf8')).importedFiles) {
    const path = moduleOf(resolveImport(file, fileName));
    const target = [path, `${path}/index`].find((module) => modules.has(module));
    if (!target || target === moduleOf(file)) continue;
    const [from, to] = siblingsOf(moduleOf(file), target);
    graph.setEdge(from, to, [...(graph.edge(from, to) ?? []), `${file} imports ${fileName}`]);
  }
}

for (const cycle of alg.findCycles(graph)) {
  process.exitCode = 1;
  console.error(`Circular imports among ${cycle.sort().join(', ')}`);
  for (const edge of graph.filterNodes((node) => cycle.includes(node)).edges()) {
    const [first, ...others] = graph.edge(edge);
    console.error(`  ${first}${others.length > 0 ? ` (and ${others.length} more)` : ''}`);
  }
}
