export { ScrollView as SheetScrollView } from 'react-native-actions-sheet';
