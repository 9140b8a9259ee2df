export const agendaTab = null;

export const agendaScreens = null;
