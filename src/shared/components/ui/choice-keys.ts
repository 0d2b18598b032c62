import type { Role } from 'react-native';

/** Props that work a tab, option or switch by keyboard. A phone's system does that itself. */
export function choiceKeys(_role: Role, _onPress?: () => void): object {
  return {};
}
