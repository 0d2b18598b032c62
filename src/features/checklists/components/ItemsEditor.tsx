import { useState, type ReactElement } from 'react';
import type { Area } from '../../../../core/contract/areas.contract';
import type { TemplateItem } from '../../../../core/contract/templates.contract';
import {
  groupByArea,
  type AreaGroup,
} from '../../../../core/rules/checklists/progress';
import { useChecklistTexts } from '../../../i18n/texts/checklists.texts';
import { useTemplateTexts } from '../../../i18n/texts/templates.texts';
import { useField, type RouteForm } from '../../../shared/components/form';
import { Column, Row, Section } from '../../../shared/components/layout';
import {
  Button,
  Callout,
  IconButton,
  joinDetails,
  MenuRow,
  RowGroup,
} from '../../../shared/components/ui';
import { useFormat } from '../../../shared/hooks';
import type { TemplateValues } from '../hooks/useTemplates';
import { moved, regrouped } from '../template-draft';
import { AddItemsDialog, EditItemDialog } from './ItemDialogs';

type Group = AreaGroup<TemplateItem>;

interface ArrowsProps {
  name: string;
  at: number;
  count: number;
  onMove: (step: -1 | 1) => void;
}

function Arrows({ name, at, count, onMove }: ArrowsProps): ReactElement {
  const t = useTemplateTexts();
  return (
    <Row gap="xs">
      <IconButton
        icon="arrow-up"
        label={t('moveUp', { name })}
        disabled={at === 0}
        onPress={() => onMove(-1)}
      />
      <IconButton
        icon="arrow-down"
        label={t('moveDown', { name })}
        disabled={at === count - 1}
        onPress={() => onMove(1)}
      />
    </Row>
  );
}

interface ItemsEditorProps {
  form: RouteForm<TemplateValues>;
  areas: readonly Area[];
}

export function ItemsEditor({ form, areas }: ItemsEditorProps): ReactElement {
  const t = useTemplateTexts();
  const work = useChecklistTexts();
  const format = useFormat();
  const { value: items, onChange, error } = useField(form, 'items');
  const [editing, setEditing] = useState<TemplateItem>();
  const [addingTo, setAddingTo] = useState<Group>();
  const filled = groupByArea(items);
  const unused = [...areas.map(({ id }) => id), null].filter(
    id => !filled.some(({ areaId }) => areaId === id),
  );
  const groups: Group[] = [
    ...filled,
    ...unused.map(areaId => ({ areaId, items: [] })),
  ];
  const areaOf = ({ areaId }: Group): Area | undefined =>
    areas.find(({ id }) => id === areaId);
  const setGroups = (changed: Group[]): void =>
    onChange(changed.flatMap(group => group.items));

  function renderItem(
    group: Group,
    item: TemplateItem,
    at: number,
  ): ReactElement {
    const days = item.weekdays
      ?.map(day => format.weekdayName(day, 'short'))
      .join(', ');
    const move = (step: -1 | 1): void =>
      setGroups(
        filled.map(each =>
          each === group
            ? { ...group, items: moved(group.items, at, step) }
            : each,
        ),
      );
    return (
      <Row key={item.id} gap="xs">
        <Column grow>
          <MenuRow
            label={item.text}
            detail={joinDetails(
              item.qrRequired && t('qrRequired'),
              item.photoRequired && t('photoRequired'),
              days,
            )}
            onPress={() => setEditing(item)}
          />
        </Column>
        <Arrows
          name={item.text}
          at={at}
          count={group.items.length}
          onMove={move}
        />
      </Row>
    );
  }

  return (
    <>
      {!!error && (
        <Callout tone="red" icon="alert-circle-outline" message={error} />
      )}
      {groups.map((group, at) => {
        const name = areaOf(group)?.name ?? work('noArea');
        return (
          <Section key={group.areaId} title={name}>
            {group.items.length > 0 && (
              <RowGroup>
                {group.items.map((item, place) =>
                  renderItem(group, item, place),
                )}
              </RowGroup>
            )}
            <Row spread>
              <Button
                variant="secondary"
                icon="plus"
                label={t('addItems')}
                spokenLabel={joinDetails(t('addItems'), name)}
                onPress={() => setAddingTo(group)}
              />
              {at < filled.length && filled.length > 1 && (
                <Arrows
                  name={name}
                  at={at}
                  count={filled.length}
                  onMove={step => setGroups(moved(filled, at, step))}
                />
              )}
            </Row>
          </Section>
        );
      })}
      {addingTo && (
        <AddItemsDialog
          area={areaOf(addingTo)}
          onAdd={added => onChange(regrouped([...items, ...added]))}
          onClose={() => setAddingTo(undefined)}
        />
      )}
      {editing && (
        <EditItemDialog
          item={editing}
          areas={areas}
          onChange={changed =>
            onChange(
              regrouped(
                items.flatMap(item =>
                  item.id === editing.id ? (changed ?? []) : item,
                ),
              ),
            )
          }
          onClose={() => setEditing(undefined)}
        />
      )}
    </>
  );
}
