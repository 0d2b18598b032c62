export * from './account-link';
export { addressBar } from './address-bar';
export * from './feature';
export * from './navigate';
export * from './paths';
export * from './registry';
export * from './screen-params';
export * from './tabs';
export * from './title-bar';
