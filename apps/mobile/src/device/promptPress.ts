/** Props that make a Pressable look pressed as soon as it is touched. */
export const promptPress: object = {};
