export const inventoryRefusals = {};
