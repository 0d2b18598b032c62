import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import {
  stockRoutes,
  type MovedLines,
} from '../../../../core/contract/inventory.contract';
import { Refusal } from '../../../../core/contract/refusal';
import { isApiError, newRecordId } from '../../../services/api';
import {
  fetchCountSheet,
  inventoryApi,
  type SheetLine,
} from '../../../services/api/endpoints/inventory.api';
import { replaceScreen } from '../../../services/navigation';
import { useRouteForm, type RouteForm } from '../../../shared/components/form';
import type { QueryLike } from '../../../shared/components/list';

export interface CountValues {
  /** What was typed for each line of the sheet. */
  counted: string[];
}

export interface OpenLine extends SheetLine {
  /** What was expected at first, if stock has moved since. */
  was?: number;
}

interface CountForm {
  form: RouteForm<CountValues>;
  lines: OpenLine[];
}

/** Never taken from the cache: a count is measured against the stock as the form opened. */
export function useCountSheet(siteId: string): QueryLike<SheetLine[]> {
  const [opening] = useState(newRecordId);
  return useQuery({
    queryKey: ['count-sheet', siteId, opening],
    queryFn: () => fetchCountSheet(siteId),
    staleTime: Infinity,
    gcTime: 0,
  });
}

function withMoves(lines: OpenLine[], moved: MovedLines): OpenLine[] {
  return lines.map(line => {
    const move = moved.find(({ itemId }) => itemId === line.itemId);
    return move ? { ...line, ...move, was: line.was ?? line.expected } : line;
  });
}

export function useCountForm(siteId: string, sheet: SheetLine[]): CountForm {
  const [id] = useState(newRecordId);
  const [lines, setLines] = useState<OpenLine[]>(sheet);
  // Blank lines are not sent, so a line's place in the body differs from its place here.
  const [fieldOf] = useState<Record<string, string>>({});

  function toBody({ counted }: CountValues): object {
    const filled = lines
      .map((line, at) => ({ ...line, at, counted: counted[at] ?? '' }))
      .filter(line => line.counted.trim() !== '');
    if (filled.length === 0) {
      throw new Refusal('nothing_counted');
    }
    filled.forEach(({ at }, place) => {
      fieldOf[`lines[${place}].counted`] = `counted.${at}`;
    });
    return { id, siteId, lines: filled };
  }

  const form = useRouteForm({
    schema: stockRoutes.createReconciliation.body,
    values: { counted: sheet.map(() => '') },
    toBody,
    fieldOf,
    onSubmit: body =>
      inventoryApi.createCount({ body }).catch((error: unknown) => {
        if (isApiError(error, 'stock_moved')) {
          setLines(withMoves(lines, error.details?.lines as MovedLines));
        }
        throw error;
      }),
    onSaved: () => replaceScreen('Count', { countId: id }),
  });
  return { form, lines };
}
