// Served by dev/tests/phone/metro.test.ts.
globalThis.loadPackage = () => import('dayjs');
