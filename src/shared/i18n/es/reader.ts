import type { Translation } from '../translation';

export const reader: Translation['reader'] = {
  title: 'Lector RFID',
  connection: {
    unpaired: 'Sin vincular',
    bluetoothOff: 'Bluetooth apagado',
    permissionDenied: 'Sin permiso de Bluetooth',
    connecting: 'Conectando…',
    connected: 'Conectado',
    lost: 'Conexión perdida',
  },
  batteryPercent: '{{percent}}%',
  batteryLabel: 'Batería al {{percent}}%',
  lowBattery: { title: 'Lector con poca batería.', message: 'Cárgalo o cambia la batería pronto.' },
  faults: {
    overheated: { title: 'El lector está muy caliente.', message: 'Déjalo enfriar un minuto y reinténtalo.' },
    battery: { title: 'Fallo en la batería del lector.', message: 'Saca la batería y vuelve a ponerla.' },
    radio: { title: 'El lector se detuvo.', message: 'Aléjalo del metal y aprieta el gatillo otra vez.' },
  },
  reconnectHints: {
    bluetoothOff: { title: 'Bluetooth apagado.', message: 'Enciéndelo y el lector se reconectará solo.' },
    permissionDenied: { title: 'Sin permiso de Bluetooth.', message: 'Permítelo para usar el lector.' },
    lost: { title: 'Conexión perdida.', message: 'Mantén el lector encendido y cerca. Se reconecta solo.' },
  },
  required: {
    title: 'Ningún lector conectado',
    message: 'Necesitas un lector RFID de mano.',
    action: 'Vincular lector',
    settingsAction: 'Ajustes del lector',
  },
  access: {
    off: {
      title: 'Bluetooth apagado',
      message: 'Enciéndelo en los ajustes del teléfono. La búsqueda empieza sola.',
    },
    unsupported: {
      title: 'Este teléfono no tiene Bluetooth',
      message: 'Puedes leer con la cámara o escribir los códigos.',
    },
    deniedTitle: 'Sin permiso de Bluetooth',
    deniedBluetooth: 'Permite Bluetooth para Roadcase en los ajustes del teléfono.',
    deniedNearbyDevices: 'Permite “Dispositivos cercanos” para Roadcase en los ajustes del teléfono.',
    deniedLocation:
      'Esta versión de Android necesita el permiso de ubicación para encontrar lectores Bluetooth.',
  },
  search: {
    searching: { title: 'Buscando lectores…', message: 'Enciende el lector y tenlo cerca.' },
    noneFound: {
      title: 'No se encontraron lectores',
      message: 'Mantén pulsado el botón Bluetooth del lector 3 segundos, hasta que su luz parpadee despacio.',
    },
    failed: {
      title: 'La búsqueda falló',
      message: 'Comprueba que Bluetooth y la ubicación estén activados.',
    },
    again: 'Buscar de nuevo',
    nearby: 'Lectores cercanos',
    hint: 'El nombre termina en los seis últimos caracteres de la dirección Bluetooth del lector.',
  },
  signal: {
    strong: 'Señal fuerte ({{rssiDbm}} dBm)',
    fair: 'Señal media ({{rssiDbm}} dBm)',
    weak: 'Señal débil ({{rssiDbm}} dBm)',
  },
  pair: {
    action: 'Vincular',
    actionLabel: 'Vincular {{name}}',
    connecting: 'Conectando con {{name}}…',
    connectingHint: 'Tarda unos segundos.',
    failedTitle: 'No se pudo conectar con {{name}}.',
    failedMessage: 'Comprueba que no lo use otro teléfono y reinténtalo.',
  },
  range: {
    title: 'Alcance de lectura',
    hint: 'Se aplica a los barridos. Las lecturas sueltas siempre usan potencia baja.',
    short: { title: 'Corto', subtitle: 'Un case o un estante' },
    medium: { title: 'Medio', subtitle: 'Un palé o un muelle' },
    long: { title: 'Largo', subtitle: 'Un camión o un pasillo entero' },
  },
  unpair: {
    action: 'Desvincular',
    title: '¿Desvincular {{name}}?',
    message: 'Este teléfono dejará de conectarse a él. Puedes volver a vincularlo cuando quieras.',
  },
};
