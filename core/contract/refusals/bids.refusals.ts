export const bidsRefusals = {};
