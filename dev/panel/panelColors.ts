/** The panel has its own colours, so that nobody takes it for a part of the app. */
export const PANEL_COLORS = {
  background: '#1B1E27',
  surface: '#272B38',
  control: '#3B4257',
  accent: '#9DB4FF',
  text: '#F2F4FA',
  secondaryText: '#AEB5C8',
};
