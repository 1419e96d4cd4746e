import { Asset } from 'expo-asset';
import { openDatabaseAsync } from 'expo-sqlite';
import { LANGUAGE_TAGS } from '../src/domain/language';
import type { SoundName } from '../src/services/audioSession';
import { pickJpegBase64 } from '../src/services/phone/pickJpegBase64';
import { browserFileService } from './fakes/BrowserFileService';
import { createFakeServices, type FakeServices } from './fakes/createFakeServices';
import { FakeAudioSession } from './fakes/FakeAudioSession';
import { FakePictureStore } from './fakes/FakePictureStore';
import { FakeSpeaker, type RecordedUtterance } from './fakes/FakeSpeaker';
import { timerClock } from './fakes/timerClock';

const SOUND_ASSETS: Record<SoundName, number> = {
  tick: require('../assets/sounds/tick.wav'),
  start: require('../assets/sounds/start.wav'),
  beep: require('../assets/sounds/beep.wav'),
};

/** The stand-ins, with real SQLite in the browser's storage and audible speech and sounds. */
export function createBrowserServices(): FakeServices {
  return {
    ...createFakeServices(timerClock, () => openDatabaseAsync('repcall.db')),
    speaker: new FakeSpeaker(timerClock, speakUtterance),
    audioSession: new FakeAudioSession(timerClock, playSound),
    pictures: new FakePictureStore(pickJpegBase64, localStorage),
    files: browserFileService,
    getDeviceLanguageCodes: () => navigator.languages.map((tag) => tag.split('-')[0]),
  };
}

/** Null cuts off the current utterance. */
function speakUtterance(utterance: RecordedUtterance | null): void {
  if (!utterance) return speechSynthesis.cancel();
  const browserUtterance = new SpeechSynthesisUtterance(utterance.text);
  browserUtterance.lang = LANGUAGE_TAGS[utterance.language];
  speechSynthesis.speak(browserUtterance);
}

function playSound(name: SoundName): void {
  // A browser refuses to play before the first click on the page.
  void Promise.allSettled([new Audio(Asset.fromModule(SOUND_ASSETS[name]).uri).play()]);
}
