export const locate = {} as const;
