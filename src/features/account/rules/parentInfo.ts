// These are promises. Change them together with the code that keeps them.
import { whomToContact } from '@/lib/signIn';

export const CONSENT_SUMMARY = [
  'Drill results, and the games, sleep, injuries, height and weight that the athlete logs, stay on this phone unless the athlete exports a backup.',
  'Video is never sent anywhere, and is deleted after measuring unless the athlete keeps the clip.',
  'If connected, sleep and activity from the phone’s health store are shown, but never stored or sent.',
  'Our server holds the account, the date of birth and this consent. Settings can delete it all.',
];

interface InfoSection {
  heading: string;
  points: string[];
}

export function parentInfo(operatorContact: string | undefined): InfoSection[] {
  return [
    {
      heading: 'What is recorded',
      points: [
        'Drill results with their dates, and the games, sleep, injuries, rehab sessions, height and weight that the athlete logs. These are on this phone only. They are left out of the phone’s own backups, so they reach a new phone only in a backup file that the athlete exports.',
        'Silent video of a drill, which is measured on the phone. It is deleted when the result is saved or discarded, unless the athlete turns on Keep clip. Video that could not be measured is deleted when the athlete leaves that attempt. Anything left by a crash or a failed delete is removed the next time the app starts.',
        'Kept clips, in the app’s private storage and never in the photo library.',
        'If the athlete connects the phone’s health store, sleep, steps and active energy are read to be shown. They are never stored or sent. The app notes only that it is connected, and when it last read.',
        'The account’s email address, the date of birth and the guardian’s consent, on this phone and on our server.',
      ],
    },
    {
      heading: 'What leaves the phone',
      points: [
        'The account’s email address and password. Our server stores the password only as a one-way hash, and notes when the account signed in.',
        'The athlete’s date of birth, whether they are under 18, and the day and units of sign-up. Under 13, the date of birth is never sent and the account is deleted.',
        'For ages 13 to 17, the guardian’s name, relationship, email address if given, and the time of consent.',
        'A backup file, if the athlete exports one from Settings, goes wherever they send it. It holds their results and logs, injuries included, and anyone who has it can read it. It holds no video, pictures, health-store data, sign-in or guardian’s details.',
        'Nothing else. Our server never gets video, results, logs or health data. There are no ads or analytics. Our server sees the phone’s internet address and browser type when it is called, and stores neither.',
      ],
    },
    {
      heading: 'How to delete it',
      points: [
        'Open Settings, choose “Delete all my data” and confirm. This needs a connection. It deletes the account from our server, then this athlete’s results, logs, clips and settings from this phone. It is also how you withdraw consent.',
        'Delete all cannot reach a backup file that was exported. Delete it wherever it was saved or sent.',
        'Without signing in, choose “Remove data” on the first screen. It deletes a signed-out athlete’s records and clips from this phone without showing them, and leaves the account.',
        'Uninstalling the app removes all the records and clips on the phone, but not the account. An iPhone also holds on to the sign-in token, which stops working within 30 days.',
        'Signing out deletes nothing that was saved. Another athlete who signs in on this phone sees none of these records.',
        'A sign-up that is left unfinished for 24 hours is deleted from our server.',
      ],
    },
    {
      heading: 'Contact',
      points: [
        `To reset a forgotten password, or to have an account deleted without the phone, contact ${whomToContact(operatorContact)}.`,
      ],
    },
  ];
}
