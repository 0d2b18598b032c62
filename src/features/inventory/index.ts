export { inventoryFeature } from './inventory.feature';
