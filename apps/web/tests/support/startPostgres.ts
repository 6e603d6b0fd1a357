import type { TestProject } from 'vitest/node';
import { startCluster } from '../../../../dev/postgres/cluster';

declare module 'vitest' {
  interface ProvidedContext {
    clusterUrl: string;
  }
}

export default async function startPostgres(project: TestProject) {
  const cluster = await startCluster();
  project.provide('clusterUrl', cluster.url);
  return cluster.close;
}
