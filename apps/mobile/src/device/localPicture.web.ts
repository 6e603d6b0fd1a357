export const localPicture = async (uri: string): Promise<string> => uri;
