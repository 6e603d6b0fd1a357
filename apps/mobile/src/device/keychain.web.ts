const keyOf = (name: string): string => `rafta.${name}`;

export const readSecret = async (name: string): Promise<string | null> =>
  localStorage.getItem(keyOf(name));

export const writeSecret = async (name: string, secret: string): Promise<void> =>
  localStorage.setItem(keyOf(name), secret);
