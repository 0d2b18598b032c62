import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Row } from '../../../../shared/components/layout';
import { AppText } from '../../../../shared/components/ui';

interface CaseLayoutProps {
  /** What a screen reader calls these buttons, since every card has the same ones. */
  label: string;
  sentences: string[];
  note?: string | false;
  buttons?: ReactNode;
  children?: ReactNode;
}

/** What happened, and what to do about it: beside each other where there is room. */
export function CaseLayout({
  label,
  sentences,
  note,
  buttons,
  children,
}: CaseLayoutProps): ReactElement {
  return (
    <Column role="group" aria-label={label}>
      <Row wrap gap="md">
        <Column gap="xs" style={styles.words}>
          {sentences.map(sentence => (
            <AppText key={sentence}>{sentence}</AppText>
          ))}
          {!!note && (
            <AppText variant="detail" ink="secondary">
              {note}
            </AppText>
          )}
        </Column>
        {!!buttons && (
          <Row wrap style={styles.buttons}>
            {buttons}
          </Row>
        )}
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  words: { flexGrow: 100, flexShrink: 1, flexBasis: 280 },
  buttons: { flexGrow: 1, flexShrink: 1, justifyContent: 'flex-end' },
});
