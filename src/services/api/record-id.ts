import uuid from 'react-native-uuid';

/** A record that carries its own id can be sent twice and is stored once. */
export function newRecordId(): string {
  return uuid.v4();
}
