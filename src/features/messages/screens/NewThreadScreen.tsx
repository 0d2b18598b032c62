import { useState, type ReactElement } from 'react';
import { useThreadTexts } from '../../../i18n/texts/threads.texts';
import type { Correspondent } from '../../../services/messages';
import { replaceScreen } from '../../../services/navigation';
import { useMe } from '../../../services/session';
import { RecordList } from '../../../shared/components/list';
import {
  Avatar,
  MenuRow,
  RowGroup,
  SegmentedTabs,
} from '../../../shared/components/ui';
import { useDebounced } from '../../../shared/hooks';
import {
  useCrews,
  usePersonOption,
  useRecipients,
} from '../hooks/useRecipients';
import { openThreadWith } from '../open-thread';

interface ChoicesProps {
  top?: ReactElement;
  search: {
    value: string;
    onChange: (value: string) => void;
    placeholder: string;
  };
}

function writeTo(correspondent: Correspondent): void {
  openThreadWith(correspondent, replaceScreen);
}

function People(toolbar: ChoicesProps): ReactElement {
  const t = useThreadTexts();
  const isClient = useMe().role === 'client';
  const optionOf = usePersonOption();
  const search = useDebounced(toolbar.search.value.trim());
  return (
    <RecordList
      {...toolbar}
      query={useRecipients(search)}
      header={
        !search && (
          <RowGroup>
            {isClient && (
              <MenuRow
                icon="domain"
                label={t('toCompany')}
                detail={t('toCompanyHint')}
                onPress={() => writeTo('company')}
              />
            )}
            <MenuRow
              icon="account-group-outline"
              label={t('newGroup')}
              onPress={() => replaceScreen('NewGroup')}
            />
          </RowGroup>
        )
      }
      empty={{
        icon: 'account-outline',
        title: t('nobody'),
        hint: t('nobodyHint'),
      }}
      onOpen={writeTo}
      card={person => ({
        leading: <Avatar name={person.name} />,
        title: person.name,
        details: [optionOf(person).detail],
      })}
    />
  );
}

function Crews(toolbar: ChoicesProps): ReactElement {
  const t = useThreadTexts();
  return (
    <RecordList
      {...toolbar}
      query={useCrews(useDebounced(toolbar.search.value.trim()))}
      keyOf={({ siteId }) => siteId}
      empty={{
        icon: 'map-marker-outline',
        title: t('noCrews'),
        hint: t('noCrewsHint'),
      }}
      onOpen={writeTo}
      card={({ name }) => ({
        icon: 'map-marker-outline',
        tone: 'green',
        title: name,
        details: [t('crewHint')],
      })}
    />
  );
}

export function NewThreadScreen(): ReactElement {
  const t = useThreadTexts();
  const isClient = useMe().role === 'client';
  const [tab, setTab] = useState<'people' | 'crews'>('people');
  const [value, onChange] = useState('');
  const tabs = (['people', 'crews'] as const).map(each => ({
    value: each,
    label: t(each),
  }));
  const Choices = tab === 'people' ? People : Crews;
  return (
    <Choices
      top={
        isClient ? undefined : (
          <SegmentedTabs tabs={tabs} value={tab} onChange={setTab} />
        )
      }
      search={{ value, onChange, placeholder: t('searchPeople') }}
    />
  );
}
