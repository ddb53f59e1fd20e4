/** Returns mail and SMS adapters that pass each message to `onMessage` and send nothing. */
export function createFakeMessaging(onMessage) {
  return {
    mailer: { sendMail: async (message) => onMessage({ channel: 'mail', ...message }) },
    smsGateway: { sendSms: async (message) => onMessage({ channel: 'sms', ...message }) },
  };
}
