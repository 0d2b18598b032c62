import type { ReactElement, ReactNode } from 'react';
import type { QueryOf } from '../../../../core/contract/route';
import type { sitesRoutes } from '../../../../core/contract/sites.contract';
import { usePeopleTexts } from '../../../i18n/texts/people.texts';
import { useScheduleTitles } from '../../../i18n/texts/schedule-titles.texts';
import { openScreen } from '../../../services/navigation';
import { Section } from '../../../shared/components/layout';
import {
  Loaded,
  rowsOf,
  type ListQuery,
} from '../../../shared/components/list';
import { MoreButton } from '../../../shared/components/list/ListEnd';
import {
  AppText,
  Card,
  MenuRow,
  RowGroup,
} from '../../../shared/components/ui';
import { useSitesOf } from '../hooks/usePeopleActions';

interface RelatedRowsProps<Item> {
  title: string;
  query: ListQuery<Item>;
  none: string;
  action?: ReactNode;
  renderRow: (item: Item) => ReactElement;
}

/** A short list inside a detail page. */
export function RelatedRows<Item>({
  title,
  query,
  none,
  action,
  renderRow,
}: RelatedRowsProps<Item>): ReactElement {
  return (
    <Section title={title} action={action}>
      <Loaded inline query={query}>
        {data =>
          rowsOf(data).length > 0 ? (
            <RowGroup>{rowsOf(data).map(renderRow)}</RowGroup>
          ) : (
            <Card>
              <AppText ink="muted">{none}</AppText>
            </Card>
          )
        }
      </Loaded>
      <MoreButton query={query} />
    </Section>
  );
}

interface RelatedSitesProps {
  filter: QueryOf<typeof sitesRoutes.listSites>;
  action?: ReactNode;
}

export function RelatedSites({
  filter,
  action,
}: RelatedSitesProps): ReactElement {
  const t = usePeopleTexts();
  return (
    <RelatedRows
      title={useScheduleTitles()('sites')}
      query={useSitesOf(filter)}
      none={t('noSites')}
      action={action}
      renderRow={({ id, name, address }) => (
        <MenuRow
          key={id}
          icon="office-building-outline"
          label={name}
          detail={address}
          onPress={() => openScreen('Site', { siteId: id })}
        />
      )}
    />
  );
}
