import type { Thread } from '../../../../core/contract/threads.contract';
import { titleOf, type Reader } from '../../../../core/rules/messages';
import { useLanguage } from '../../../i18n';
import { useCompany, useMe } from '../../../services/session';
import { useFormat } from '../../../shared/hooks';

export function useReader(): Reader {
  return { language: useLanguage(), formatInstant: useFormat().dayTime };
}

export function useThreadTitles(): (thread: Thread) => string {
  const me = useMe();
  const company = useCompany();
  return thread => titleOf(thread, me, company.name);
}
