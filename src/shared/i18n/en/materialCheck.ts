export const materialCheck = {} as const;
