import { useState, type ReactElement, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import type { Area } from '../../../../core/contract/areas.contract';
import type { TemplateItem } from '../../../../core/contract/templates.contract';
import {
  groupByArea,
  type AreaGroup,
} from '../../../../core/rules/checklists/progress';
import { useChecklistTexts } from '../../../i18n/texts/checklists.texts';
import { useTemplateTexts } from '../../../i18n/texts/templates.texts';
import { useField, type RouteForm } from '../../../shared/components/form';
import {
  centred,
  Column,
  Row,
  Section,
} from '../../../shared/components/layout';
import {
  Button,
  Callout,
  IconButton,
  joinDetails,
  MenuRow,
} from '../../../shared/components/ui';
import { useFormat } from '../../../shared/hooks';
import { colors, corners, space } from '../../../theme';
import type { TemplateValues } from '../hooks/useTemplates';
import { moved, regrouped } from '../template-draft';
import { AddItemsDialog, EditItemDialog } from './ItemDialogs';

type Group = AreaGroup<TemplateItem>;

type EditorRow = { key: string; group: Group } & (
  | { kind: 'heading' | 'foot' }
  | { kind: 'item'; item: TemplateItem; at: number }
);

function rowsOfGroup(group: Group): EditorRow[] {
  return [
    { kind: 'heading', key: `heading/${group.areaId}`, group },
    ...group.items.map((item, at): EditorRow => ({
      kind: 'item',
      key: item.id,
      group,
      item,
      at,
    })),
    { kind: 'foot', key: `foot/${group.areaId}`, group },
  ];
}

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
  /** These scroll with the items. */
  header: ReactNode;
  footer: ReactElement | undefined;
}

/** Draws only the rows near the screen, since a template may hold 500. */
export function ItemsEditor({
  form,
  areas,
  header,
  footer,
}: ItemsEditorProps): ReactElement {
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
      <Row
        gap="xs"
        style={[
          styles.item,
          at === 0 && styles.firstItem,
          at === group.items.length - 1 && styles.lastItem,
        ]}
      >
        <Column grow>
          <MenuRow
            label={item.text}
            detail={joinDetails(
              item.qrRequired && t('qrRequired'),
              item.photoRequired && t('photoRequired'),
              days,
            )}
            trailing={null}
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

  function renderRow({ item: row }: { item: EditorRow }): ReactElement {
    const { group } = row;
    const name = areaOf(group)?.name ?? work('noArea');
    if (row.kind === 'item') {
      return renderItem(group, row.item, row.at);
    }
    const at = filled.indexOf(group);
    return row.kind === 'heading' ? (
      <View style={styles.heading}>
        <Section
          title={name}
          action={
            at >= 0 &&
            filled.length > 1 && (
              <Arrows
                name={name}
                at={at}
                count={filled.length}
                onMove={step => setGroups(moved(filled, at, step))}
              />
            )
          }
        />
      </View>
    ) : (
      <Row>
        <Button
          variant="secondary"
          icon="plus"
          label={t('addItems')}
          spokenLabel={joinDetails(t('addItems'), name)}
          onPress={() => setAddingTo(group)}
        />
      </Row>
    );
  }

  return (
    <>
      <FlatList
        data={groups.flatMap(rowsOfGroup)}
        renderItem={renderRow}
        initialNumToRender={20}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.rows}
        ListHeaderComponent={
          <Column gap="lg">
            {header}
            {!!error && (
              <Callout tone="red" icon="alert-circle-outline" message={error} />
            )}
          </Column>
        }
        ListFooterComponent={footer}
        ListFooterComponentStyle={styles.footer}
      />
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

const styles = StyleSheet.create({
  rows: { ...centred('form'), paddingVertical: space.lg },
  heading: { paddingTop: space.lg, paddingBottom: space.sm },
  item: {
    overflow: 'hidden',
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.cardBorder,
    backgroundColor: colors.card,
  },
  firstItem: {
    borderTopWidth: 1,
    borderTopLeftRadius: corners.card,
    borderTopRightRadius: corners.card,
  },
  lastItem: {
    marginBottom: space.sm,
    borderBottomLeftRadius: corners.card,
    borderBottomRightRadius: corners.card,
  },
  footer: { paddingTop: space.xxl },
});
