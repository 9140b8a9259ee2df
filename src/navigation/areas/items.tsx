export const equipmentTab = null;

export const itemsScreens = null;
