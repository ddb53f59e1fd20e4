/** Says why a connection other than `wifi` does not count as Wi-Fi. */
export function describeNonWifiConnection(t, connectionType) {
  return t([`uploads.connection.${connectionType}`, 'uploads.connection.unknown']);
}
