import { useInfiniteQuery } from '@tanstack/react-query';
import type {
  Crew,
  Recipient,
} from '../../../../core/contract/threads.contract';
import { foldText, searchWords } from '../../../../core/rules/search-text';
import { useCommonTexts } from '../../../i18n';
import { messagesApi } from '../../../services/api/endpoints/messages.api';
import { useAddressBook } from '../../../services/messages';
import { rowsOf, type ListQuery } from '../../../shared/components/list';
import type { Picked } from '../../../shared/components/pickers';
import { joinDetails } from '../../../shared/components/ui';

export type PickedPerson = Picked & Pick<Recipient, 'customerId'>;

/** The address book's answer, which serves until the server gives its own. */
function lookUp<Entry extends { name: string }>(
  entries: Entry[] | undefined,
  search: string,
): Entry[] | undefined {
  const words = searchWords(search);
  return entries?.filter(({ name }) =>
    words.every(word => foldText(name).includes(word)),
  );
}

/** Those whom the viewer may write to, narrowed by `isOffered`. */
export function useRecipients(
  search: string,
  isOffered: (person: Recipient) => boolean = () => true,
): ListQuery<Recipient> {
  const query = useInfiniteQuery(messagesApi.recipients({ query: { search } }));
  const { people } = useAddressBook();
  const rows = query.data ? rowsOf(query.data) : lookUp(people, search);
  return { ...query, data: rows?.filter(isOffered) };
}

export function useCrews(search: string): ListQuery<Crew> {
  const query = useInfiniteQuery(messagesApi.crews({ query: { search } }));
  const { crews } = useAddressBook();
  return { ...query, data: query.data ?? lookUp(crews, search) };
}

export function usePersonOption(): (person: Recipient) => PickedPerson {
  const common = useCommonTexts();
  return ({ id, name, role, customerId, customerName }) => ({
    id,
    customerId,
    label: name,
    detail: joinDetails(common(`role_${role}`), customerName),
  });
}

/** One thread never holds contacts of two customers. */
export function fitsWith(
  person: Recipient,
  others: readonly Pick<Recipient, 'customerId'>[],
): boolean {
  return others.every(
    ({ customerId }) =>
      !customerId || !person.customerId || customerId === person.customerId,
  );
}
