import { useState, type ReactElement } from 'react';
import { useTemplateTexts } from '../../../i18n/texts/templates.texts';
import { openScreen } from '../../../services/navigation';
import { Row, Section } from '../../../shared/components/layout';
import { Loaded, rowsOf } from '../../../shared/components/list';
import { PickSheet } from '../../../shared/components/pickers';
import {
  AppText,
  Button,
  MenuRow,
  RowGroup,
  StatusTag,
  toastRefusal,
} from '../../../shared/components/ui';
import { SiteAreas } from '../../areas';
import { copyTemplate, useTemplates } from '../hooks/useTemplates';

function useAnySitesTemplates(search: string): ReturnType<typeof useTemplates> {
  return useTemplates({ search: search || undefined });
}

interface SiteChecklistsProps {
  siteId: string;
}

/** A manager's part of a site's page: its areas, then its templates. */
export function SiteChecklists({ siteId }: SiteChecklistsProps): ReactElement {
  const t = useTemplateTexts();
  const query = useTemplates({ siteId });
  const templates = rowsOf(query.data);
  const [isCopying, setCopying] = useState(false);
  return (
    <>
      <SiteAreas siteId={siteId} />
      <Section title={t('templates')}>
        <Loaded inline query={query}>
          {() =>
            templates.length === 0 ? (
              <AppText ink="secondary">{t('noTemplates')}</AppText>
            ) : (
              <RowGroup>
                {templates.map(({ id, name, itemCount, isDefault }) => (
                  <MenuRow
                    key={id}
                    icon="clipboard-check-outline"
                    label={name}
                    detail={t('itemCount', { count: itemCount })}
                    trailing={
                      isDefault ? (
                        <StatusTag label={t('default')} tone="green" />
                      ) : undefined
                    }
                    onPress={() =>
                      openScreen('EditTemplate', { templateId: id })
                    }
                  />
                ))}
              </RowGroup>
            )
          }
        </Loaded>
        <Row wrap>
          <Button
            variant="secondary"
            icon="plus"
            label={t('add')}
            onPress={() => openScreen('NewTemplate', { siteId })}
          />
          <Button
            variant="secondary"
            icon="content-copy"
            label={t('copy')}
            onPress={() => setCopying(true)}
          />
        </Row>
      </Section>
      {isCopying && (
        <PickSheet
          title={t('copy')}
          useItems={useAnySitesTemplates}
          optionOf={({ id, name, siteName }) => ({
            id,
            label: name,
            detail: siteName,
          })}
          picked={[]}
          onPick={([source]) =>
            source &&
            copyTemplate(source.id, siteId, templates.length === 0).catch(
              toastRefusal,
            )
          }
          onClose={() => setCopying(false)}
        />
      )}
    </>
  );
}
