// Writes assets/sounds/*.wav. Run it with `npx tsx dev/scripts/writeCueSounds.ts`.
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

const SAMPLE_RATE_HZ = 22_050;
const BYTES_PER_SAMPLE = 2;
const PEAK_AMPLITUDE = 24_000;
const FADE_SAMPLE_COUNT = 110;
const OUTPUT_DIRECTORY = join(__dirname, '../../assets/sounds');

/** A frequency of 0 is silence. */
type Tone = [frequencyHz: number, durationMs: number];

/** The cues differ in rhythm as well as in pitch, so they stay distinct in a loud room. */
const SOUNDS: Record<string, Tone[]> = {
  success: [
    [1568, 55],
    [2349, 95],
  ],
  repeat: [
    [1047, 55],
    [0, 55],
    [1047, 55],
  ],
  refusal: [
    [587, 160],
    [415, 280],
  ],
  'radar-beep': [[1976, 45]],
};

function synthesiseTone([frequencyHz, durationMs]: Tone): number[] {
  const sampleCount = Math.round((SAMPLE_RATE_HZ * durationMs) / 1000);
  return Array.from({ length: sampleCount }, (_, index) => {
    const phase = (2 * Math.PI * frequencyHz * index) / SAMPLE_RATE_HZ;
    const gain = Math.min(1, index / FADE_SAMPLE_COUNT, (sampleCount - index) / FADE_SAMPLE_COUNT);
    // The third harmonic carries a low tone through a phone's speaker.
    return Math.round(PEAK_AMPLITUDE * gain * (Math.sin(phase) + Math.sin(3 * phase) / 4));
  });
}

function encodeChunk(chunkId: string, ...parts: Buffer[]): Buffer {
  const body = Buffer.concat(parts);
  const size = Buffer.alloc(4);
  size.writeUInt32LE(body.length);
  return Buffer.concat([Buffer.from(chunkId), size, body]);
}

function encodeWav(samples: number[]): Buffer {
  const format = Buffer.alloc(16);
  format.writeUInt16LE(1, 0); // PCM
  format.writeUInt16LE(1, 2); // Channel count
  format.writeUInt32LE(SAMPLE_RATE_HZ, 4);
  format.writeUInt32LE(SAMPLE_RATE_HZ * BYTES_PER_SAMPLE, 8);
  format.writeUInt16LE(BYTES_PER_SAMPLE, 12);
  format.writeUInt16LE(BYTES_PER_SAMPLE * 8, 14);
  const data = Buffer.from(Int16Array.from(samples).buffer);
  return encodeChunk('RIFF', Buffer.from('WAVE'), encodeChunk('fmt ', format), encodeChunk('data', data));
}

for (const [name, tones] of Object.entries(SOUNDS)) {
  writeFileSync(join(OUTPUT_DIRECTORY, `${name}.wav`), encodeWav(tones.flatMap(synthesiseTone)));
}
