export const materialCheckScreens = null;
