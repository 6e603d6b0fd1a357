// Plain JavaScript, because the installed server reads it and carries no compiler.

/** @type {import('next').NextConfig} */
export default {
  poweredByHeader: false,
  // The entry compresses, with Brotli too.
  compress: false,
  // `npm test` checks the types once, for the whole workspace.
  typescript: { ignoreBuildErrors: true },
  images: { unoptimized: true },
  // A route is loaded when it is first asked for, which keeps an idle server small.
  experimental: { preloadEntriesOnStart: false },
};
