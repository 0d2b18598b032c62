export const rates = [
  { name: 'regular', field: 'regularSeconds', ink: 'text' },
  { name: 'overtime', field: 'overtimeSeconds', ink: 'amber' },
  { name: 'double', field: 'doubleSeconds', ink: 'red' },
] as const;
