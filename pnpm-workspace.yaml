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
patchedDependencies:
  '@react-native-ml-kit/text-recognition@2.0.0': patches/@react-native-ml-kit__text-recognition@2.0.0.patch
  '@zip.js/zip.js@2.54.0': patches/@zip.js__zip.js@2.54.0.patch
  react-native-pdf@7.0.5: patches/react-native-pdf@7.0.5.patch
  react-native-track-player@4.1.2: patches/react-native-track-player@4.1.2.patch

saveExact: true
