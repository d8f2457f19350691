/** Writes each message to standard output before it returns, so that the record survives a kill -9. */
function witness(channel) {
  return async ({ phone, kind, alarmId }) => {
    await new Promise((written) => process.stdout.write(`sent ${channel} ${kind} ${alarmId} ${phone}\n`, written));
  };
}

export default { sendPush: witness('push'), sendSms: witness('sms'), placeCall: witness('voice') };
