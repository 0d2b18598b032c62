import type { ReactElement } from 'react';
import type { Complaint } from '../../../../core/contract/service-logs.contract';
import { useComplaintTexts } from '../../../i18n/texts/complaints.texts';
import { openPath } from '../../../services/navigation';
import { RecordCard } from '../../../shared/components/list';
import { PhotoStrip } from '../../../shared/components/photos';
import { Button } from '../../../shared/components/ui';
import { useFormat } from '../../../shared/hooks';
import type { Tone } from '../../../theme';
import { useCancelComplaint } from '../hooks/useComplaints';

const statusTones: Record<Complaint['status'], Tone> = {
  scheduled: 'blue',
  carried_over: 'amber',
  done: 'green',
  cancelled: 'grey',
};

interface ComplaintCardProps {
  complaint: Complaint;
}

export function ComplaintCard({
  complaint: { id, text, place, status, at, photoUrl, visitId },
}: ComplaintCardProps): ReactElement {
  const t = useComplaintTexts();
  const format = useFormat();
  const cancel = useCancelComplaint(id);
  const tone = statusTones[status];
  const isOpen = status === 'scheduled' || status === 'carried_over';
  return (
    <RecordCard
      icon="camera-outline"
      tone={tone}
      title={text}
      details={[place, at && format.dayTime(at)]}
      status={{ label: t(`status_${status}`), tone }}
      onPress={visitId ? () => openPath(`visits/${visitId}`) : undefined}
      actions={
        isOpen && (
          <Button variant="plain" label={t('cancel')} onPress={cancel} />
        )
      }
    >
      {photoUrl && <PhotoStrip sources={[photoUrl]} />}
    </RecordCard>
  );
}
