import { type Message, type Notifier } from './notifier';

function print(channel: string, { phone, text }: Message): Promise<void> {
  process.stdout.write(`${channel} to ${phone}: ${text}\n`);
  return Promise.resolve();
}

/** The stand-in for the phone network: SMS and voice are printed, and a push travels by the app's long poll alone. */
export const localNotifier: Notifier = {
  sendPush: () => Promise.resolve(),
  sendSms: (message) => print('SMS', message),
  placeCall: (message) => print('Voice call', message),
};
