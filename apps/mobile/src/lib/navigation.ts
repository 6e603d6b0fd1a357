import { useNavigation as useNearestNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

/** Each screen's parameters by its name, as navigation/stages.ts infers them from the screen tables. */
export type Routes = {
  [Name in keyof ReactNavigation.RootParamList]: ReactNavigation.RootParamList[Name];
};

type Navigation = NativeStackNavigationProp<Routes>;

/** A screen declares its parameters here. Add `| undefined` when all of them are optional. */
export interface ScreenProps<Params extends object | undefined = undefined> {
  route: { params: Params };
  navigation: Omit<Navigation, 'setParams'> & { setParams: (params: Partial<Params>) => void };
}

/** Typed, with the stack's own `push`, `replace` and `popTo`. A tab is `popTo('Tabs', {screen})`. */
export const useNavigation = (): Navigation => useNearestNavigation<Navigation>();
