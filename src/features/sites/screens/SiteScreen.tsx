import type { ReactElement } from 'react';
import { hasFence, type Site } from '../../../../core/contract/sites.contract';
import { useChecklistTitles } from '../../../i18n/texts/checklist-titles.texts';
import { useScheduleTitles } from '../../../i18n/texts/schedule-titles.texts';
import { useSiteTexts } from '../../../i18n/texts/sites.texts';
import {
  openScreen,
  useScreenParams,
  useScreenTitle,
} from '../../../services/navigation';
import { useMe } from '../../../services/session';
import { Column, Page, Row, Section } from '../../../shared/components/layout';
import { Loaded } from '../../../shared/components/list';
import { FenceMap } from '../../../shared/components/map';
import {
  AppText,
  Button,
  Callout,
  Card,
  Fact,
} from '../../../shared/components/ui';
import { SiteChecklists } from '../../checklists';
import { openThreadWith } from '../../messages';
import { useSiteArchive } from '../hooks/useSiteArchive';
import { positionText } from '../hooks/useSiteForm';
import { useSite } from '../hooks/useSites';

function SitePage({ site }: { site: Site }): ReactElement {
  const t = useSiteTexts();
  const titles = useScheduleTitles();
  const checklistTitles = useChecklistTitles();
  const isManager = useMe().role === 'manager';
  const toggleArchived = useSiteArchive(site);
  const { id: siteId, archived, sop } = site;
  const isManaged = isManager && !archived;
  // The SOP goes to the same people: managers, and those who work here.
  const isCrewMember = sop !== undefined && !archived;
  return (
    <Page>
      {archived && (
        <Callout
          tone="amber"
          icon="archive-outline"
          message={t('archivedNote')}
        >
          {isManager && (
            <Button
              variant="secondary"
              label={t('restore')}
              onPress={toggleArchived}
            />
          )}
        </Callout>
      )}
      <FenceMap fences={[site]} />
      <Card>
        <Column>
          <Fact label={t('address')} value={site.address} />
          <Fact label={titles('customer')} value={site.customerName} />
          <Fact label={t('radius')} value={`${site.radiusM} m`} />
          <Fact label={t('position')} value={positionText(site)} />
        </Column>
      </Card>
      {isManaged && (
        <Row>
          <Button
            grow
            variant="secondary"
            icon="pencil-outline"
            label={titles('editSite')}
            onPress={() => openScreen('EditSite', { siteId })}
          />
          <Button
            grow
            variant="secondary"
            icon="calendar-plus"
            label={titles('addShift')}
            onPress={() => openScreen('NewShift', { siteId })}
          />
        </Row>
      )}
      {(isCrewMember || isManager) && (
        <Row>
          {isCrewMember && (
            <Button
              grow
              variant="secondary"
              icon="message-outline"
              label={t('messageCrew')}
              onPress={() => openThreadWith({ siteId, name: site.name })}
            />
          )}
          {isManager && (
            <Button
              grow
              variant="secondary"
              icon="chart-bar"
              label={checklistTitles('siteHistory')}
              onPress={() => openScreen('SiteHistory', { siteId })}
            />
          )}
        </Row>
      )}
      <Section title={t('sop')}>
        <Card>
          <AppText selectable ink={sop ? 'text' : 'muted'}>
            {sop || t(sop === undefined ? 'sopHidden' : 'noSop')}
          </AppText>
        </Card>
      </Section>
      {isManaged && <SiteChecklists siteId={siteId} />}
      {isManaged && (
        <Button
          variant="danger"
          icon="archive-outline"
          label={t('archive')}
          onPress={toggleArchived}
        />
      )}
    </Page>
  );
}

export function SiteScreen(): ReactElement {
  const query = useSite(useScreenParams<'Site'>().siteId);
  useScreenTitle(query.data?.name);
  return (
    <Loaded query={query}>
      {site => hasFence(site) && <SitePage site={site} />}
    </Loaded>
  );
}
