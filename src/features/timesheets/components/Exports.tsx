import { useState, type ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { timesheetsRoutes } from '../../../../core/contract/timesheets.contract';
import { datesOf } from '../../../../core/rules/hours/pay-ranges';
import { describeRefusal } from '../../../i18n';
import { useTimesheetTexts } from '../../../i18n/texts/timesheets.texts';
import { saveServerFile } from '../../../services/files';
import { Dialog } from '../../../shared/components/dialog';
import {
  Button,
  Callout,
  Icon,
  MenuRow,
  RowGroup,
} from '../../../shared/components/ui';
import { useAction, useFormat } from '../../../shared/hooks';
import { colors } from '../../../theme';
import { useReadiness } from '../hooks/useTimesheets';
import type { RangeProps } from './WithRange';

const files = [
  {
    kind: 'summary',
    route: timesheetsRoutes.exportTimesheetsCsv,
    icon: 'file-table-outline',
  },
  {
    kind: 'detail',
    route: timesheetsRoutes.exportTimeEntriesCsv,
    icon: 'file-delimited-outline',
  },
  {
    kind: 'pdf',
    route: timesheetsRoutes.exportTimesheetsPdf,
    icon: 'file-pdf-box',
  },
] as const;

interface ExportsProps extends RangeProps {
  /** Exports this person alone. */
  person?: { userId: string; userName?: string };
}

interface ExportChoiceProps extends ExportsProps {
  file: (typeof files)[number];
  onFailure: (error: unknown) => void;
}

function ExportChoice({
  file: { kind, route, icon },
  range,
  person,
  onFailure,
}: ExportChoiceProps): ReactElement {
  const t = useTimesheetTexts();
  const [stem, extension] = route.path.slice(1).split('.');
  const name = [stem, person?.userName, range.from, 'to', range.to]
    .filter(Boolean)
    .join('-');
  const [save, isBusy] = useAction(() => {
    onFailure(undefined);
    return saveServerFile(
      route,
      { query: { ...range, userId: person?.userId } },
      `${name}.${extension}`,
    );
  }, onFailure);
  return (
    <MenuRow
      icon={icon}
      tone={kind === 'pdf' ? 'red' : 'green'}
      label={t(`file_${kind}`)}
      detail={t(`about_${kind}`)}
      trailing={
        isBusy ? (
          <ActivityIndicator aria-hidden color={colors.brand} />
        ) : (
          <Icon name="tray-arrow-down" ink="muted" />
        )
      }
      onPress={save}
    />
  );
}

export function ExportFiles(props: ExportsProps): ReactElement {
  const [failure, setFailure] = useState<unknown>();
  return (
    <>
      <RowGroup>
        {files.map(file => (
          <ExportChoice
            key={file.kind}
            file={file}
            onFailure={setFailure}
            {...props}
          />
        ))}
      </RowGroup>
      {!!failure && <Callout tone="red" message={describeRefusal(failure)} />}
    </>
  );
}

function UnlockedNotice({ range }: RangeProps): ReactElement | null {
  const t = useTimesheetTexts();
  const locks = useReadiness(range).data?.locks;
  const hasOpenDay =
    locks &&
    datesOf(range).some(
      date => !locks.some(({ from, to }) => from <= date && date <= to),
    );
  return hasOpenDay ? <Callout tone="amber" message={t('exportOpen')} /> : null;
}

export function ExportButton(props: ExportsProps): ReactElement {
  const t = useTimesheetTexts();
  const format = useFormat();
  const [isOpen, setOpen] = useState(false);
  const { range } = props;
  return (
    <>
      <Button
        variant="secondary"
        icon="tray-arrow-down"
        grow
        label={t('export')}
        onPress={() => setOpen(true)}
      />
      <Dialog
        open={isOpen}
        title={`${t('export')} ${format.dayRange(range.from, range.to)}`}
        onClose={() => setOpen(false)}
      >
        <UnlockedNotice range={range} />
        <ExportFiles {...props} />
      </Dialog>
    </>
  );
}
