import { createAudioPlayer, type AudioPlayer, type AudioSource } from 'expo-audio';
import type { SoundName } from '../audioSession';

export interface SoundPlayers {
  playSound(name: SoundName): Promise<void>;
  /**
   * Looped silence keeps iOS from suspending the app, keeps Android from dropping the earbud route,
   * and keeps Bluetooth output open so that the first syllable of a cue is not clipped.
   */
  setSilencePlaying(isPlaying: boolean): void;
}

function createPlayer(source: AudioSource): AudioPlayer {
  // Otherwise iOS deactivates the audio session after each sound, which ends recognition.
  return createAudioPlayer(source, { keepAudioSessionActive: true });
}

export function createSoundPlayers(): SoundPlayers {
  const players: Record<SoundName, AudioPlayer> = {
    tick: createPlayer(require('../../../assets/sounds/tick.wav')),
    start: createPlayer(require('../../../assets/sounds/start.wav')),
    beep: createPlayer(require('../../../assets/sounds/beep.wav')),
  };
  const silence = createPlayer(require('../../../assets/sounds/silence.wav'));
  silence.loop = true;

  return {
    async playSound(name) {
      await players[name].seekTo(0);
      players[name].play();
    },
    setSilencePlaying: (isPlaying) => (isPlaying ? silence.play() : silence.pause()),
  };
}
