import { Linking } from 'react-native';
import { toastRefusal } from '../../shared/components/ui';

export function dial(phone: string): void {
  Linking.openURL(`tel:${phone}`).catch(toastRefusal);
}

export function composeMail(address: string): void {
  const escaped = address.split('@').map(encodeURIComponent).join('@');
  Linking.openURL(`mailto:${escaped}`).catch(toastRefusal);
}
