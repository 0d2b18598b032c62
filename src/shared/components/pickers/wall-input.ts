export interface WallInputProps {
  mode: 'date' | 'time';
  label: string;
  /** `2027-01-31` or `18:00`, in no time zone; empty for none. */
  value: string;
  onChange: (value: string) => void;
  isRefused?: boolean;
}
