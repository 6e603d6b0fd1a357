// The charts import the gradient by name, which the browser's version does not offer.
export { default, default as LinearGradient } from 'react-native-web-linear-gradient';
