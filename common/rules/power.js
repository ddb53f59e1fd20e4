export const PLUG_TYPES = [...'ABCDEFGHIJKLMNO'];

// Every plug fits its own socket type. The two ungrounded plugs also fit these.
const OTHER_SOCKET_TYPES_BY_PLUG_TYPE = { A: ['B'], C: [...'EFHJKLNO'] };

// Mains supplies are either 100 to 127 V or 220 to 240 V.
const HIGH_VOLTAGE_THRESHOLD = 200;

/** Reads `220`, `220v` or `110V / 220V`. Returns `{ value: '110/220 V' }` or `{ reason }`. */
export function parseVoltageInput(text) {
  const values = text.replace(/[\sv]/gi, '').split(/[/,~–-]/);
  const isValid = values.every((value) => /^[12]\d\d$/.test(value));
  return isValid ? { value: `${values.join('/')} V` } : { reason: 'voltageInvalid' };
}

/** Returns how many home plug types fit at the destination: `all`, `some`, `none` or `unknown`. */
export function getPlugFit(home, destination) {
  if (home.plugTypes.length === 0 || destination.plugTypes.length === 0) return 'unknown';
  const fitsSocket = (plugType) =>
    [plugType, ...(OTHER_SOCKET_TYPES_BY_PLUG_TYPE[plugType] ?? [])].some((socketType) =>
      destination.plugTypes.includes(socketType),
    );
  if (home.plugTypes.every(fitsSocket)) return 'all';
  return home.plugTypes.some(fitsSocket) ? 'some' : 'none';
}

/** Returns `similar`, `different` (a single-voltage appliance needs a converter) or `unknown`. */
export function compareVoltage(home, destination) {
  if (!home.voltage || !destination.voltage) return 'unknown';
  const voltages = `${home.voltage} ${destination.voltage}`.match(/\d+/g).map(Number);
  const ranges = new Set(voltages.map((voltage) => voltage >= HIGH_VOLTAGE_THRESHOLD));
  return ranges.size === 1 ? 'similar' : 'different';
}
