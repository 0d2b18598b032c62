import type { ReactElement } from 'react';
import {
  languageNames,
  languages,
  type Language,
} from '../../../../core/contract/language';
import { useLanguage } from '../../../i18n';
import { useAuthTexts } from '../../../i18n/texts/auth.texts';
import { ChoicePills } from '../../../shared/components/form';

const choices = languages.map(value => ({
  value,
  label: languageNames[value],
}));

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
