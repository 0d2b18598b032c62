export * from './content';
export * from './message-rules';
export * from './phrases';
export * from './thread-rules';
export * from './wording';
