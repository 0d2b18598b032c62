import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type {
  LoggedArea,
  LoggedVisit,
} from '../../../../core/contract/service-logs.contract';
import { reasonIn } from '../../../../core/rules/standard-reasons';
import { useLanguage } from '../../../i18n';
import { useLogTexts } from '../../../i18n/texts/service-logs.texts';
import { useMe } from '../../../services/session';
import { Column, Section } from '../../../shared/components/layout';
import { PhotoStrip } from '../../../shared/components/photos';
import {
  AppText,
  Card,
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
              const { done, total, photoUrls } = area;
              return {
                id: String(at),
                icon: done === total ? 'check' : 'alert-outline',
                tone: done === total ? 'green' : 'amber',
                title: area.name ?? t('noArea'),
                who: t('progress', { done, total }),
                when: timesOf(area),
                note: photoUrls.length > 0 && (
                  <View style={styles.photos}>
                    <PhotoStrip
                      sources={photoUrls}
                      tileSize={RECORD_PHOTO_SIZE}
                    />
                  </View>
                ),
              };
            })}
          />
        </Card>
      </Section>
      {visit.unfinished.length > 0 && (
        <Section title={t('notDone')}>
          <Card>
            <Column>
              {visit.unfinished.map(({ text, areaName, reason }, at) => (
                <View key={at}>
                  <AppText>{text}</AppText>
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

const styles = StyleSheet.create({ photos: { paddingTop: space.sm } });
