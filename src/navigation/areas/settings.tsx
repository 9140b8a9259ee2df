export const settingsTab = null;

export const settingsScreens = null;
