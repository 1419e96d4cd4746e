import { setIsAudioActiveAsync } from 'expo-audio';
import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';
import { WorkoutAudio } from '../../../modules/workout-audio';
import { getIosRecordingCategory } from './iosRecordingCategory';
import { setPlaybackMode, type PlatformAudio } from './platformAudio';

async function stopRecording(): Promise<void> {
  await WorkoutAudio.closeMicrophone();
  await setPlaybackMode();
}

export const iosAudio: PlatformAudio = {
  initialize: setPlaybackMode,

  async activate({ input }) {
    if (input === null) return stopRecording();
    // expo-audio's `allowsRecording` always selects the earbud microphone, so it is not used.
    ExpoSpeechRecognitionModule.setCategoryIOS(getIosRecordingCategory(input === 'phone'));
    await WorkoutAudio.openMicrophone();
  },

  async deactivate() {
    await stopRecording();
    await setIsAudioActiveAsync(false);
  },
};
