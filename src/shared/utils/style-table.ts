import { StyleSheet, type TextStyle } from 'react-native';

/**
 * A ready style for each entry of a table. A browser gets these as classes,
 * while a style written in a render is converted again each time.
 */
export function styleTable<Name extends string, Value, Style extends TextStyle>(
  table: Record<Name, Value>,
  styleOf: (value: Value) => Style,
): Record<Name, Style> {
  const entries = Object.entries<Value>(table);
  return StyleSheet.create(
    Object.fromEntries(entries.map(([name, value]) => [name, styleOf(value)])),
  ) as Record<Name, Style>;
}
