import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../../shared/components/ui';

interface RemarkProps {
  label: string;
  text: string | null;
}

/** Someone's own words, which can run to paragraphs. */
export function Remark({ label, text }: RemarkProps): ReactElement | null {
  return text ? (
    <View accessible>
      <AppText variant="label" ink="secondary">
        {label}
      </AppText>
      <AppText>{text}</AppText>
    </View>
  ) : null;
}
