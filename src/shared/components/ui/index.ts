export { joinDetails } from '../../utils/join-details';
export { AppText, type AppTextProps, type Ink } from './AppText';
export { Avatar } from './Avatar';
export { Badge } from './Badge';
export { BlankState, type BlankStateProps } from './BlankState';
export { Button, IconButton } from './Button';
export type { ButtonProps, ButtonVariant } from './Button';
export { Callout } from './Callout';
export { Card, Divider } from './Card';
export { Checkbox, SwitchRow } from './Checkbox';
export { Fact } from './Fact';
export { Icon, type IconName } from './Icon';
export { IconTile } from './IconTile';
export { MenuRow, RowGroup } from './MenuRow';
export { Pill, type Choice } from './Pill';
export { ProgressBar } from './ProgressBar';
export { SegmentedTabs } from './SegmentedTabs';
export { StatusTag, type StatusTagProps } from './StatusTag';
export { Tappable } from './Tappable';
export { Timeline, type TimelineStep } from './Timeline';
export {
  dismissToast,
  keepToastsBelow,
  toast,
  ToastHost,
  toastRefusal,
} from './Toasts';
