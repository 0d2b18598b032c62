import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ServiceLog } from '../../../../core/contract/service-logs.contract';
import { wasSentLate } from '../../../../core/rules/service-logs';
import { useLogTexts } from '../../../i18n/texts/service-logs.texts';
import { Column, Row } from '../../../shared/components/layout';
import {
  AppText,
  Card,
  Fact,
  Icon,
  joinDetails,
} from '../../../shared/components/ui';
import { useFormat } from '../../../shared/hooks';
import { colors, space, tones } from '../../../theme';
import { useLogLook } from '../hooks/useLogLook';

interface RecordHeadProps {
  log: ServiceLog;
}

/** The verdict, the place and the times, over the server's stamp. */
export function RecordHead({ log }: RecordHeadProps): ReactElement {
  const t = useLogTexts();
  const format = useFormat();
  const { name, icon, tone, verdict } = useLogLook(log);
  const { visit, performedAt } = log;
  return (
    <Card flush style={styles.card}>
      <View style={[styles.band, { backgroundColor: tones[tone].fill }]}>
        <Icon name={icon} size={44} ink={tone} />
        <AppText variant="title" ink={tone} align="center" level={2}>
          {visit ? verdict : name}
        </AppText>
        <AppText ink={tone} align="center">
          {joinDetails(visit ? name : verdict, format.date(performedAt))}
        </AppText>
      </View>
      <Column style={styles.body}>
        <View>
          <AppText variant="heading">{log.siteName}</AppText>
          <AppText variant="detail" ink="secondary">
            {log.siteAddress}
          </AppText>
        </View>
        <Fact label={t('area')} value={log.areaName} />
        <Fact
          label={t(visit ? 'began' : 'time')}
          value={format.dayTime(performedAt)}
        />
        <Fact
          label={t('ended')}
          value={visit && format.dayTime(visit.endedAt)}
        />
        <Fact label={t('crew')} value={log.crew.join(', ')} />
        {!!log.note && <AppText selectable>{log.note}</AppText>}
      </Column>
      <Row style={styles.stamp}>
        <Icon name="shield-check-outline" size={18} ink="secondary" />
        <AppText variant="detail" ink="secondary" style={styles.stampWords}>
          {joinDetails(
            t('stamped', { when: format.dayTime(log.stampedAt) }),
            wasSentLate(log) && t('sentLate'),
          )}
        </AppText>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden' },
  band: { alignItems: 'center', gap: space.xs, padding: space.xl },
  body: { padding: space.lg },
  stamp: {
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.inset,
  },
  stampWords: { flex: 1 },
});
