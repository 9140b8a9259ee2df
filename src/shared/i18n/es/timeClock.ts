import type { Translation } from '../translation';

export const timeClock: Translation['timeClock'] = {
  title: 'Fichaje',
  punchedInAt: 'Entrada: {{time}}',
  punchedInSince: 'En turno desde: {{time}}',
  notPunchedIn: 'Sin fichar',
  totalToday: 'Total de hoy',
  action: { in: 'Fichar entrada', out: 'Fichar salida' },
  notDue: {
    in: { title: 'Ya fichaste la entrada', message: 'Ficha la salida antes de empezar otro turno.' },
    out: { title: 'No has fichado la entrada', message: 'Ficha la entrada para empezar un turno.' },
  },
  wrongClock: {
    title: 'El reloj de este teléfono está mal',
    message: 'El fichaje no se guardó. Ajusta la fecha y la hora o conéctate a internet y vuelve a fichar.',
  },
  futurePunches: {
    title_one: 'Un fichaje tiene fecha futura.',
    title_other: '{{count, number}} fichajes tienen fecha futura.',
    message:
      'El reloj de un teléfono estaba mal y estas horas pueden no coincidir con tu hoja de horas. Pide a la oficina que lo corrija.',
  },
  punches: {
    title: 'Fichajes de hoy',
    emptyTitle: 'Sin fichajes hoy',
    emptyMessage: 'Ficha la entrada al empezar a trabajar.',
    type: { in: 'Entrada', out: 'Salida' },
    locationSaved: 'Con ubicación',
    noLocation: 'Sin ubicación',
    enteredLater: 'Anotado después',
  },
  week: {
    title: 'Horas por día',
    current: 'Esta semana',
    olderWeeks: 'Pide a la oficina las semanas anteriores.',
    dayOff: 'Sin horas',
    openPair: '{{time}} – ahora',
  },
  latePunch: {
    title: '¿Olvidaste fichar la salida?',
    staleMessage: 'Llevas más de 12 horas en turno.',
    rowHint: 'Anota la hora real de salida',
    enterTime: 'Anotar hora',
    sheetTitle: '¿Cuándo saliste?',
    shiftLength: 'Un turno de {{duration}}',
    day: { label: 'Día', earlier: 'Un día antes', later: 'Un día después' },
    hour: { label: 'Hora', earlier: 'Una hora antes', later: 'Una hora después' },
    minute: { label: 'Minutos', earlier: 'Cinco minutos antes', later: 'Cinco minutos después' },
    note: 'La oficina verá que este fichaje se anotó después.',
    save: 'Guardar salida',
    outOfRange: 'Elige una hora entre tu entrada y ahora.',
  },
};
