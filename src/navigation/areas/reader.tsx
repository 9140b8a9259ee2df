export const readerScreens = null;
