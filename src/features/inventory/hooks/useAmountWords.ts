import { useFormat } from '../../../shared/hooks';

/** 2.5 gal */
export function useAmountWords(): (qty: number, unit: string) => string {
  const f = useFormat();
  return (qty, unit) => `${f.quantity(qty)} ${unit}`;
}
