export const voice = {
  button: {
    off: 'Turn on voice control',
    starting: 'Starting voice control. Turn off',
    listening: 'Listening on the phone microphone. Turn off',
    listeningOnEarbuds: 'Listening through your earbuds. Turn off',
    speaking: 'Repcall is speaking. Turn off voice control',
    inCall: 'Waiting for the call to end. Turn off voice control',
    retrying: 'Reconnecting. Turn off voice control',
    denied: 'Microphone permission denied. Allow it in settings',
    unavailable: 'Voice control is unavailable. Try again',
  },
  caption: {
    off: 'Tap the mic and say “count 20”',
    starting: 'Starting the microphone…',
    phone: 'Listening on the phone microphone',
    earbuds: 'Listening through your earbuds',
    inCall: 'Waiting for the call to end',
    retrying: 'Reconnecting… The buttons still work',
    noVoice: 'No English voice, so reps are beeps',
    heard: '“{{text}}”',
    help: 'Voice commands',
  },
  openSettings: 'Open settings',
  problems: {
    denied: {
      caption: 'Microphone access is off.',
      explanation: 'Allow the microphone to use your voice. The buttons work without it.',
    },
    speechDenied: {
      caption: 'Speech recognition isn’t allowed.',
      explanation: 'Allow speech recognition to use your voice. The buttons work without it.',
    },
    offline: {
      caption: 'Offline. Tap the mic to try again',
      explanation: 'Speech recognition is still offline. Carry on with the buttons.',
    },
    unavailable: {
      caption: 'Voice control is unavailable. Use the buttons',
      explanation:
        'The phone’s speech service isn’t available. Check that dictation or voice typing is on. The buttons still work.',
    },
    unsupportedLanguage: {
      caption: 'This phone can’t recognise English',
      explanation:
        'Add English in your phone’s dictation or voice typing settings. The buttons still work.',
    },
  },
  notices: {
    phone: 'Switched to the phone microphone.',
    earbuds: 'Switched to your earbud microphone.',
    retrying: 'The speech service isn’t responding. Use the buttons while Repcall tries again.',
    retryingOffline: 'Speech recognition is offline. Use the buttons while Repcall tries again.',
    noVoice: 'To hear the count, install an English voice in your phone’s text-to-speech settings.',
  },
  spoken: {
    miss: 'Didn’t catch that',
    repeatRequest: 'Say that again, please',
    exerciseQuestion: '{{first}} or {{second}}. Which do you mean?',
    unavailable: 'Voice control is off. Use the buttons.',
    idleTimeout: 'No commands for a while, so the microphone is now off.',
  },
  speechExplanation: {
    title: 'One more permission',
    message:
      'This iPhone can’t recognise English by itself, so iOS sends what the microphone hears to Apple’s speech service. iOS asks for your permission next.',
    privacy: 'Audio is sent only while the mic is on, and Repcall keeps no recordings.',
    confirm: 'Continue',
  },
  notification: {
    title: 'Workout in progress',
    counting: 'Counting your reps and rests',
    listening: 'Listening for your commands',
  },
};
