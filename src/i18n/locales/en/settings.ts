export const settings = {
  sections: {
    general: 'General',
    training: 'Training',
    profile: 'About you',
    data: 'Your data',
    about: 'About',
  },
  language: 'Language',
  languageHint: 'For the screens, the voice and your commands.',
  unit: 'Weight unit',
  countdownSec: {
    label: 'Countdown',
    hint: 'Before each set',
  },
  reminderEverySec: {
    label: 'Reminders',
    hint: 'How often you hear the rest time left',
  },
  off: 'Off',
  phoneMicrophone: 'Use phone microphone',
  phoneMicrophoneHint:
    'Even with earbuds connected. Music keeps its full quality, but the phone must be close enough to hear you.',
  sex: 'Sex',
  sexes: {
    m: 'Male',
    f: 'Female',
  },
  birthDate: 'Birth date',
  removeBirthDate: 'Remove birth date',
  birthDateRemoved: 'Birth date removed',
  profileHint: 'Used only for the estimates on the Body tab.',
  restore: {
    title: 'Restore built-in exercises',
    deletedCount_one: 'Brings back {{count}} deleted item',
    deletedCount_other: 'Brings back {{count}} deleted items',
    nothingDeleted: 'None are deleted',
    done: 'Built-in exercises restored',
  },
  version: '{{name}}, version {{version}}',
  privacy: {
    title: 'Privacy',
    storage: {
      title: 'Your data stays on this phone',
      text: 'Repcall has no account, no cloud, no ads and no tracking. Your workouts, body figures, exercises and pictures are stored only on this phone.',
    },
    voice: {
      title: 'Voice control may send audio',
      text: 'While the mic is on, your phone’s speech service turns what it hears into text, also with the screen off. It may send that audio to its provider, such as Apple or Google, under that provider’s privacy terms. Repcall itself saves no audio and no transcripts. With the mic off nothing listens, and every button still works.',
    },
    pictures: {
      title: 'Only the pictures you choose',
      text: 'When you add a picture to an exercise, Repcall keeps a small copy of that one picture. It can’t see the rest of your photos.',
    },
    backups: {
      title: 'Backups are in your hands',
      text: 'Your data is left out of the phone’s cloud backup, and deleting the app deletes it. Export a backup before you change phones. The file isn’t encrypted, so anyone who has it can read it.',
    },
  },
  licences: {
    title: 'Licences',
    intro: 'Repcall is built with this open-source software. Tap a name to read its licence.',
    noText: 'This package states its licence as {{licence}} and includes no licence text.',
  },
};
