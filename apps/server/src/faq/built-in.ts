export interface FaqRow {
  readonly question: string;
  readonly answer: string;
}

/** Shown until a region imports its own. Each answer states a rule of this app, so it changes with that rule. */
export const BUILT_IN_FAQ: readonly FaqRow[] = [
  {
    question: 'When do I get an alarm?',
    answer:
      'When the control room reports a cardiac arrest within 2 km of you, in a straight line, and you are available. You are available during your weekly time blocks, or while "Available now" is on.',
  },
  {
    question: 'What do I do when an alarm comes in?',
    answer:
      'Accept or decline within 2 minutes. If you accept, the app shows your task, the address and the way there. Tap "Arrived" when you get there. Your own safety comes first, and normal traffic rules apply.',
  },
  {
    question: 'Do I have to accept?',
    answer:
      'No. Decline whenever you cannot go, or cannot go safely. Declining or missing an alarm makes no difference to the alarms you get later.',
  },
  {
    question: 'I accepted, but I cannot make it. What now?',
    answer:
      'Tap "Cancel my response" straight away. If too few volunteers are left, others nearby are alerted at once.',
  },
  {
    question: 'Why was my alarm cancelled?',
    answer:
      'Either enough volunteers had accepted, or the control room ended the alarm, for example because the ambulance had arrived. The app tells you which. If you are nearer than those who accepted, it tells you that too, and you may still go.',
  },
  {
    question: 'Why am I asked to fetch an AED?',
    answer:
      'An AED that is open now is within 500 m of you, and nearer to you than the person is. The nearest volunteers are normally sent straight there to start CPR. If someone else is already fetching one when you accept, your task becomes CPR.',
  },
  {
    question: 'Why is an AED on the map never offered in an alarm?',
    answer:
      'Nobody is sent to an AED that may be behind a locked door: one that is private, closed at that moment, or indoors with unknown opening hours.',
  },
  {
    question: 'Why does the app ask for my location "always"?',
    answer:
      'Alarms go to those who are near at that moment, also when the app is not open. While you are available, your phone reports its position about every 5 minutes, or after you have moved 200 m. At other times it reports nothing, except that opening the AED list sends your position rounded to about a kilometre. That is not kept.',
  },
  {
    question: 'What happens to my location?',
    answer:
      'The server keeps only your latest position, and no trail. It is used for 10 minutes and erased within an hour after that. It is erased at once when you sign out. Other volunteers never see it.',
  },
  {
    question: 'Can I take part without sharing my location?',
    answer:
      'Yes. Without a position from the last 10 minutes, you are alerted by SMS when one of your addresses is within 2 km. The SMS has a link to accept or decline. If you have not answered after a minute, you get a phone call. You can enter up to 3 addresses.',
  },
  {
    question: 'How do I stop alarms for a while?',
    answer:
      'Set a "Pause until" date under More, Availability. You get no alarms of any kind until that day begins. Signing out is not a pause: you are then still alerted by SMS at your addresses.',
  },
  {
    question: 'What happens when my CPR certificate expires?',
    answer:
      'A certificate counts for 2 years. After that you get no alarms, and the app shows a banner. Enter the date of your new certificate in your profile, and alarms resume at once.',
  },
  {
    question: 'What if I have no connection when I accept?',
    answer:
      'The app tries again every 5 seconds for 2 minutes. If your answer still has not got through, it says so and asks you to call the emergency number.',
  },
  {
    question: 'What is the passport for?',
    answer:
      'It shows the police and ambulance crew that you are a registered volunteer. They can scan its QR code, which changes every minute. Without a connection it shows your fixed volunteer code.',
  },
  {
    question: 'Can I use two phones?',
    answer:
      'One at a time. When you sign in on another phone, the first is signed out, so that a phone left at home cannot report you as being there.',
  },
  {
    question: 'How do I delete my account?',
    answer:
      'Choose More, Delete account. Your profile, photo, addresses, availability and position are removed. Past alarms stay in the statistics, with nothing that links them to you.',
  },
];
