import type { Translation } from '../translation';

export const locate: Translation['locate'] = {
  title: 'Localizar',
  mute: 'Silenciar pitidos',
  unmute: 'Activar pitidos',
  outOnJob: 'Fuera en {{job}}',
  gaugeLabel: 'Intensidad de la señal',
  proximity: {
    idle: { title: 'Listo', hint: 'Mantén el gatillo y gira despacio' },
    noSignal: { title: 'Aún sin señal', hint: 'Mantén el gatillo y recorre los pasillos' },
    far: { title: 'Lejos', hint: 'Gira despacio y sigue los pitidos más rápidos' },
    near: { title: 'Más cerca', hint: 'Sigue hacia donde sube el número' },
    veryClose: { title: 'Muy cerca', hint: 'Mantén el gatillo y avanza despacio' },
  },
  noTag: {
    title: 'Este artículo no tiene tag RFID',
    message: 'El radar solo encuentra artículos con tag. Ponle uno cuando aparezca.',
    action: 'Elegir otro artículo',
  },
  picker: {
    searchPlaceholder: 'Nombre o código',
    scan: 'Leer una etiqueta',
    notRegistered: 'Sin registrar: {{code}}',
    emptyTitle: 'Aún no hay equipos',
    emptyMessage: 'Los artículos aparecen aquí cuando la oficina los añade o tú los registras.',
  },
};
