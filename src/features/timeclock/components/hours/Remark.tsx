import type { ReactElement } from 'react';
import { View } from 'react-native';
import { reasonIn } from '../../../../../core/rules/standard-reasons';
import { useLanguage } from '../../../../i18n';
import { AppText } from '../../../../shared/components/ui';

interface RemarkProps {
  label: string;
  text: string | null;
}

/** Someone's own words, which can run to paragraphs, or the standard reason that they chose. */
export function Remark({ label, text }: RemarkProps): ReactElement | null {
  const language = useLanguage();
  return text ? (
    <View accessible>
      <AppText variant="label" ink="secondary">
        {label}
      </AppText>
      <AppText>{reasonIn(language, text)}</AppText>
    </View>
  ) : null;
}
