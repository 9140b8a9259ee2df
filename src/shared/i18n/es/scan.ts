import type { Translation } from '../translation';

export const scan: Translation['scan'] = {
  purpose: 'Qué hace cada lectura',
  lookUp: {
    mode: 'Consultar',
    title: 'Consultar',
    hint: 'Lee una etiqueta',
    emptyTitle: 'Lee una etiqueta',
    emptyMessage: 'Mira qué es, dónde ha estado y si puede salir.',
  },
  return: {
    mode: 'Devolver',
    hint: 'Lee lo que vuelve',
    count_one: '{{count, number}} artículo devuelto',
    count_other: '{{count, number}} artículos devueltos',
    emptyTitle: 'Devuelve material de cualquier trabajo',
    emptyMessage:
      'Lee los artículos en cualquier orden. Cada uno se devuelve del evento o la salida donde está.',
  },
};
