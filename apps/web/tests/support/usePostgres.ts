import { inject } from 'vitest';

process.env.RAFTA_TEST_CLUSTER_URL = inject('clusterUrl');
