import type { Language } from '../../contract/language';
import type { TaskWording } from '../../contract/service-logs.contract';

export function wordingOf(
  { text, textEs }: TaskWording,
  language: Language,
): string {
  return (language === 'es' && textEs) || text;
}
