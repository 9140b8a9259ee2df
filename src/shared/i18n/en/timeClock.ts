export const timeClock = {} as const;
