import type { ReactElement } from 'react';
import type { Language } from '../../../../core/contract/language';
import { useLanguage } from '../../../i18n';
import { useAuthTexts } from '../../../i18n/texts/auth.texts';
import { ChoicePills } from '../../../shared/components/form';

// Each is named in itself, so that anyone can find their own.
const choices = [
  { value: 'en', label: 'English' },
  { value: 'es', label: 'Español' },
] as const;

interface LanguageChoiceProps {
  onChange: (language: Language) => void;
}

export function LanguageChoice({
  onChange,
}: LanguageChoiceProps): ReactElement {
  const t = useAuthTexts();
  return (
    <ChoicePills
      label={t('language')}
      choices={choices}
      value={useLanguage()}
      onChange={onChange}
    />
  );
}
