export type SignInRoutes = { Welcome: undefined; Email: undefined; Code: undefined };

/** Between the first sign-in and the library. */
export type SignUpRoutes = { Nickname: undefined };
