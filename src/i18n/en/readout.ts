export const readout = {} as const;
