// react-native-web would wait 50 ms, by when a quick tap is over.
export const promptPress: object = { delayPressIn: 0 };
