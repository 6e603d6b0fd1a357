packages:
  - adapters
  - apps/*
  - dev
  - packages/*

onlyBuiltDependencies:
  - better-sqlite3
  - esbuild

overrides:
  sax: ^1.4.1

saveExact: true
