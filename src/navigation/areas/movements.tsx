export const scanTab = null;

export const movementsScreens = null;
