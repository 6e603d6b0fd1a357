export const librarianSettings = {};
