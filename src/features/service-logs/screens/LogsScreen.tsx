import type { ReactElement } from 'react';
import { useCommonTexts } from '../../../i18n';
import { useLogTitles } from '../../../i18n/texts/service-log-titles.texts';
import { useLogTexts } from '../../../i18n/texts/service-logs.texts';
import {
  openScreen,
  TitleBarActions,
  useScreenParams,
  useSetScreenParams,
} from '../../../services/navigation';
import { useMe } from '../../../services/session';
import { FilterPills } from '../../../shared/components/list';
import { IconButton } from '../../../shared/components/ui';
import { LogList } from '../components/LogList';
import { UnsentLogs } from '../components/UnsentLogs';
import type { LogFilter } from '../hooks/useLogs';

export function LogsScreen(): ReactElement {
  const t = useLogTexts();
  const titles = useLogTitles();
  const common = useCommonTexts();
  const me = useMe();
  const show = useScreenParams<'ServiceLogs'>()?.show ?? 'all';
  const setParams = useSetScreenParams<'ServiceLogs'>();
  const isManager = me.role === 'manager';
  const narrowings: Record<string, LogFilter> = {
    held: { status: 'held' },
    mine: { userId: me.id },
  };
  const choices = isManager
    ? [
        { value: 'all', label: common('all') },
        { value: 'held', label: t('toRelease') },
      ]
    : [
        { value: 'all', label: t('mySites') },
        { value: 'mine', label: t('mine') },
      ];
  return (
    <>
      {isManager && (
        <TitleBarActions>
          <IconButton
            icon="tag-multiple-outline"
            label={titles('types')}
            onPress={() => openScreen('ServiceTypes')}
          />
        </TitleBarActions>
      )}
      <LogList
        only={narrowings[show]}
        filters={
          <FilterPills
            choices={choices}
            value={show}
            onChange={value => setParams({ show: value })}
          />
        }
        action={
          isManager
            ? {
                label: titles('logService'),
                icon: 'plus',
                onPress: () => openScreen('LogService'),
              }
            : undefined
        }
        header={<UnsentLogs />}
        countLabel={count => t('count', { count })}
        empty={{
          icon: 'clipboard-text-clock-outline',
          title: t('empty'),
          hint: t('emptyHint'),
        }}
      />
    </>
  );
}
