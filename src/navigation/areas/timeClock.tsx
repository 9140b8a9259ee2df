export const clockTab = null;
