import {
  useNavigation,
  useRoute,
  type NavigationProp,
  type ParamListBase,
} from '@react-navigation/native';
import type { ScreenName } from './feature';

type ParamsOf<Name extends ScreenName> = NonNullable<AppScreens[Name]>;

const NO_PARAMS = {};

/** The parameters in this screen's URL. */
export function useScreenParams<Name extends ScreenName>(): ParamsOf<Name> {
  return (useRoute().params ?? NO_PARAMS) as ParamsOf<Name>;
}

/** Changes this screen's URL without adding a step to Back, as for a filter. */
export function useSetScreenParams<Name extends ScreenName>(): (
  changes: Partial<ParamsOf<Name>>,
) => void {
  return useNavigation<NavigationProp<ParamListBase>>().setParams;
}
