import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type {
  LoggedArea,
  LoggedVisit,
} from '../../../../core/contract/service-logs.contract';
import { wordingOf } from '../../../../core/rules/checklists/wording';
import { reasonIn } from '../../../../core/rules/standard-reasons';
import { useLanguage } from '../../../i18n';
import { useLogTexts } from '../../../i18n/texts/service-logs.texts';
import { useMe } from '../../../services/session';
import { Column, Row, Section } from '../../../shared/components/layout';
import { PhotoStrip } from '../../../shared/components/photos';
import {
  AppText,
  Card,
  Icon,
  joinDetails,
  Timeline,
} from '../../../shared/components/ui';
import { useFormat } from '../../../shared/hooks';
import { space } from '../../../theme';

export const RECORD_PHOTO_SIZE = 132;

interface VisitSectionsProps {
  visit: LoggedVisit;
}

/** In the order in which they were cleaned, and the untouched ones last. */
function byStart(a: LoggedArea, b: LoggedArea): number {
  const startOf = ({ startedAt }: LoggedArea): number =>
    startedAt ? Date.parse(startedAt) : Number.MAX_SAFE_INTEGER;
  return startOf(a) - startOf(b);
}

function AreaProof({ area }: { area: LoggedArea }): ReactElement {
  const language = useLanguage();
  return (
    <Column gap="sm" style={styles.proof}>
      {area.tasks?.map((task, at) => (
        <Row key={at} gap="sm" align="flex-start">
          <Icon name="check" size={18} ink="green" />
          <AppText ink="secondary" style={styles.task}>
            {wordingOf(task, language)}
          </AppText>
        </Row>
      ))}
      <PhotoStrip sources={area.photoUrls} tileSize={RECORD_PHOTO_SIZE} />
    </Column>
  );
}

export function VisitSections({ visit }: VisitSectionsProps): ReactElement {
  const t = useLogTexts();
  const format = useFormat();
  const language = useLanguage();
  const isClient = useMe().role === 'client';
  const timesOf = ({ startedAt, finishedAt }: LoggedArea): string => {
    if (!startedAt || !finishedAt) {
      return '';
    }
    return format.time(startedAt) === format.time(finishedAt)
      ? format.time(startedAt)
      : format.timeRange(startedAt, finishedAt);
  };
  return (
    <>
      <Section title={t('areas')}>
        <Card>
          <Timeline
            steps={[...visit.areas].sort(byStart).map((area, at) => {
              const { done, total } = area;
              return {
                id: String(at),
                icon: done === total ? 'check' : 'alert-outline',
                tone: done === total ? 'green' : 'amber',
                title: area.name ?? t('noArea'),
                who: t('progress', { done, total }),
                when: timesOf(area),
                note: done > 0 && <AreaProof area={area} />,
              };
            })}
          />
        </Card>
      </Section>
      {visit.unfinished.length > 0 && (
        <Section title={t('notDone')}>
          <Card>
            <Column>
              {visit.unfinished.map(({ areaName, reason, ...task }, at) => (
                <View key={at}>
                  <AppText>{wordingOf(task, language)}</AppText>
                  <AppText variant="detail" ink="muted">
                    {joinDetails(
                      areaName,
                      !isClient &&
                        (reason ? reasonIn(language, reason) : t('leftOpen')),
                    )}
                  </AppText>
                </View>
              ))}
            </Column>
          </Card>
        </Section>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  proof: { paddingTop: space.xs },
  task: { flex: 1 },
});
