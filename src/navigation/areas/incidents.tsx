export const incidentsScreens = null;
