// three's renderer needs one, only to forget objects that were never disposed of. The standard
// allows a registry that never calls back.
globalThis.FinalizationRegistry ??= class {
  readonly [Symbol.toStringTag] = 'FinalizationRegistry' as const;

  register(): void {}

  unregister(): boolean {
    return false;
  }
};

export {};
