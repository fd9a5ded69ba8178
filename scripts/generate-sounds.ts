import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { WaveFile } from 'wavefile';

import { SOUNDS, SOUND_IDS, type SoundId } from '../src/domain/sound';

const OUTPUT_DIRECTORY = join(__dirname, '../assets/sounds');
const SAMPLE_RATE_HZ = 32_000;
const ATTACK_SEC = 0.004;
const RELEASE_SEC = 0.04;
/** -1 dBFS in 16-bit PCM. */
const PEAK_AMPLITUDE = 29_200;
/** The gain into the soft limiter. A higher value is louder and more distorted. */
const LIMITER_GAIN = 0.8;

interface Timbre {
  partials: [frequencyRatio: number, amplitude: number, decayPerSec: number][];
  noteDurationSec: number;
  /** The rise of the pitch during a note, as a fraction of its frequency per second. */
  glidePerSec?: number;
}

interface Score {
  timbre: Timbre;
  stepSec: number;
  /** One MIDI note number per step: 84 is 1047 Hz. A phone speaker is weak below 600 Hz. */
  steps: (number | null)[];
}

const REST = null;

// prettier-ignore
const SCORES: Record<Exclude<SoundId, 'system'>, Score> = {
  chime: {
    timbre: { partials: [[1, 1, 2], [2, 0.35, 3], [2.76, 0.2, 5], [5.4, 0.06, 9]], noteDurationSec: 2.2 },
    stepSec: 0.36,
    steps: [91, 88, 84, REST, 86, 91, 96],
  },
  marimba: {
    timbre: { partials: [[1, 1, 7], [4, 0.35, 22], [9.2, 0.08, 50]], noteDurationSec: 0.7 },
    stepSec: 0.14,
    steps: [81, 85, 88, REST, 85, 88, 90, REST, 88, 85, 88, REST,
            81, 85, 88, REST, 85, 88, 90, REST, 88, 90, 93],
  },
  bubbles: {
    timbre: { partials: [[1, 1, 13], [2, 0.1, 25]], noteDurationSec: 0.24, glidePerSec: 4 },
    stepSec: 0.11,
    steps: [79, 86, 82, 89, 84, 91, REST, REST, 81, 77, 88, 84, 93, REST, REST, REST,
            79, 84, 82, 86, 89, 87, 91, 94, REST, 96],
  },
  harp: {
    timbre: { partials: [[1, 1, 3], [2, 0.5, 5], [3, 0.25, 8], [4, 0.1, 12]], noteDurationSec: 1.5 },
    stepSec: 0.11,
    steps: [77, 81, 84, 88, 89, 93, 96, REST, REST, REST, REST, REST, REST, REST,
            79, 82, 86, 89, 91, 94, 96, 101],
  },
  beacon: {
    timbre: { partials: [[1, 1, 1], [2, 0.2, 2], [3, 0.1, 4]], noteDurationSec: 0.16 },
    stepSec: 0.18,
    steps: [93, 93, 98, REST, REST, 93, 93, 98, REST, REST,
            93, 93, 98, REST, REST, 93, 93, 98],
  },
  fanfare: {
    timbre: { partials: [[1, 1, 3], [2, 0.8, 4], [3, 0.55, 5], [4, 0.3, 7], [5, 0.15, 9]], noteDurationSec: 0.42 },
    stepSec: 0.15,
    steps: [77, REST, 82, 84, 86, REST, REST, 82, 86, REST, 87, 86, 84, REST, REST,
            81, 84, 87, 89, REST, 89, REST, 94],
  },
};

function getNoteSample(timbre: Timbre, midiNote: number, timeSec: number): number {
  const { partials, noteDurationSec, glidePerSec = 0 } = timbre;
  const frequencyHz = 440 * 2 ** ((midiNote - 69) / 12);
  const phase = 2 * Math.PI * frequencyHz * (timeSec + (glidePerSec * timeSec ** 2) / 2);
  const envelope = Math.min(1, timeSec / ATTACK_SEC, (noteDurationSec - timeSec) / RELEASE_SEC);
  let sample = 0;
  for (const [frequencyRatio, amplitude, decayPerSec] of partials) {
    if (frequencyHz * frequencyRatio < SAMPLE_RATE_HZ / 2) {
      sample += amplitude * Math.exp(-decayPerSec * timeSec) * Math.sin(phase * frequencyRatio);
    }
  }
  return envelope * sample;
}

function renderScore({ timbre, stepSec, steps }: Score): Int16Array {
  const durationSec = (steps.length - 1) * stepSec + timbre.noteDurationSec;
  const samples = Float64Array.from({ length: durationSec * SAMPLE_RATE_HZ }, (_, sampleIndex) =>
    steps.reduce((sum: number, midiNote, stepIndex) => {
      const timeSec = sampleIndex / SAMPLE_RATE_HZ - stepIndex * stepSec;
      const isSounding = midiNote !== REST && timeSec >= 0 && timeSec < timbre.noteDurationSec;
      return isSounding ? sum + getNoteSample(timbre, midiNote, timeSec) : sum;
    }, 0),
  );
  const peak = samples.reduce((maximum, sample) => Math.max(maximum, Math.abs(sample)));
  const outputGain = PEAK_AMPLITUDE / Math.tanh(LIMITER_GAIN);
  return Int16Array.from(samples, (sample) =>
    Math.round(outputGain * Math.tanh((LIMITER_GAIN * sample) / peak)),
  );
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const soundId of SOUND_IDS) {
  const { fileName } = SOUNDS[soundId];
  if (soundId !== 'system' && fileName !== null) {
    const waveFile = new WaveFile();
    waveFile.fromScratch(1, SAMPLE_RATE_HZ, '16', renderScore(SCORES[soundId]));
    writeFileSync(join(OUTPUT_DIRECTORY, fileName), waveFile.toBuffer());
  }
}
