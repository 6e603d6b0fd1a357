/** The build's `entry`. */
declare module 'app:entry';
