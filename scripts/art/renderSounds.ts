import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

const OUTPUT_DIRECTORY = join(__dirname, '../../assets/sounds');
const SAMPLE_RATE_HZ = 22_050;
const ATTACK_SEC = 0.004;
const RELEASE_SEC = 0.02;

interface Tone {
  startSec: number;
  durationSec: number;
  frequencyHz: number;
  /** The time in which the amplitude falls to 1/e. */
  decaySec: number;
}

// Every partial stays under 3.4 kHz, the limit of a Bluetooth call link.
const SOUNDS: Record<string, { durationSec: number; tones: Tone[] }> = {
  tick: {
    durationSec: 0.12,
    tones: [{ startSec: 0, durationSec: 0.1, frequencyHz: 1320, decaySec: 0.025 }],
  },
  beep: {
    durationSec: 0.2,
    tones: [{ startSec: 0, durationSec: 0.18, frequencyHz: 880, decaySec: 0.2 }],
  },
  start: {
    durationSec: 0.45,
    tones: [
      { startSec: 0, durationSec: 0.12, frequencyHz: 1047, decaySec: 0.15 },
      { startSec: 0.11, durationSec: 0.32, frequencyHz: 1568, decaySec: 0.14 },
    ],
  },
  silence: { durationSec: 2, tones: [] },
};

function sampleTone(tone: Tone, timeSec: number): number {
  const elapsedSec = timeSec - tone.startSec;
  if (elapsedSec < 0 || elapsedSec > tone.durationSec) return 0;
  const ramp = Math.min(1, elapsedSec / ATTACK_SEC, (tone.durationSec - elapsedSec) / RELEASE_SEC);
  const phase = 2 * Math.PI * tone.frequencyHz * elapsedSec;
  const wave = 0.7 * Math.sin(phase) + 0.12 * Math.sin(2 * phase);
  return ramp * Math.exp(-elapsedSec / tone.decaySec) * wave;
}

/** Encodes `samples`, which run from -1 to 1, as a mono 16-bit PCM WAV file. */
function encodeWav(samples: number[]): Buffer {
  const headerSize = 44;
  const file = Buffer.alloc(headerSize + samples.length * 2);
  file.write('RIFF', 0);
  file.writeUInt32LE(file.length - 8, 4);
  file.write('WAVEfmt ', 8);
  file.writeUInt32LE(16, 16); // Format chunk size
  file.writeUInt16LE(1, 20); // PCM
  file.writeUInt16LE(1, 22); // Channel count
  file.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  file.writeUInt32LE(SAMPLE_RATE_HZ * 2, 28); // Bytes per second
  file.writeUInt16LE(2, 32); // Bytes per frame
  file.writeUInt16LE(16, 34); // Bits per sample
  file.write('data', 36);
  file.writeUInt32LE(file.length - headerSize, 40);
  samples.forEach((sample, index) => {
    file.writeInt16LE(Math.round(sample * 32_767), headerSize + index * 2);
  });
  return file;
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const [name, { durationSec, tones }] of Object.entries(SOUNDS)) {
  const samples = Array.from({ length: Math.round(durationSec * SAMPLE_RATE_HZ) }, (_, index) =>
    tones.reduce((sum, tone) => sum + sampleTone(tone, index / SAMPLE_RATE_HZ), 0),
  );
  writeFileSync(join(OUTPUT_DIRECTORY, `${name}.wav`), encodeWav(samples));
}
