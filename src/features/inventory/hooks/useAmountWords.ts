import { unitFor } from '../../../../core/rules/supply-units';
import { useFormat } from '../../../shared/hooks';

/** 2.5 gal, 5 cases */
export function useAmountWords(): (qty: number, unit: string) => string {
  const f = useFormat();
  return (qty, unit) => `${f.quantity(qty)} ${unitFor(qty, unit)}`;
}
