import type { ReactElement } from 'react';
import { Linking, Platform, StyleSheet, Text } from 'react-native';
import { tones } from '../../../theme';
import { AppText } from '../ui/AppText';
import { toastRefusal } from '../ui/Toasts';
import { splitLinks } from './split-links';

function opening(url: string): object {
  return Platform.OS === 'web'
    ? { href: url, hrefAttrs: { target: '_blank', rel: 'noopener noreferrer' } }
    : { onPress: () => Linking.openURL(url).catch(toastRefusal) };
}

interface LinkedTextProps {
  text: string;
}

/** A user's text, with its web addresses tappable. */
export function LinkedText({ text }: LinkedTextProps): ReactElement {
  return (
    <AppText>
      {splitLinks(text).map((stretch, at) =>
        stretch.url ? (
          <Text
            key={at}
            role="link"
            style={styles.link}
            {...opening(stretch.url)}
          >
            {stretch.text}
          </Text>
        ) : (
          stretch.text
        ),
      )}
    </AppText>
  );
}

const styles = StyleSheet.create({
  link: { color: tones.blue.ink, textDecorationLine: 'underline' },
});
