export type { BulkAction } from './Bulk';
export { FilterPills } from './FilterPills';
export { Loaded, NotLoaded } from './Loaded';
export { rowsOf, type ListQuery, type QueryLike } from './query-like';
export { RecordCard, type RecordCardProps } from './RecordCard';
export { RecordList } from './RecordList';
export { SearchBox } from './SearchBox';
export { type TableColumn } from './Table';
