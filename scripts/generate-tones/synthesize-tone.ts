import type { Note } from './tone-definitions';

/** Holds the highest harmonic, 3168 Hz, and keeps the files small. */
const SAMPLE_RATE_HZ = 11_025;
const HARMONIC_GAINS = [1, 0.22, 0.06];
const PEAK_AMPLITUDE = 0.8 * 0x7fff;
const WAV_HEADER_BYTES = 44;
const BYTES_PER_SAMPLE = 2;

function calculateAmplitude(
  { startSeconds, durationSeconds, attackSeconds, frequencyHz, gain }: Note,
  seconds: number,
): number {
  const elapsedSeconds = seconds - startSeconds;
  if (elapsedSeconds < 0 || elapsedSeconds > durationSeconds) return 0;
  const attack = Math.sin((Math.min(1, elapsedSeconds / attackSeconds) * Math.PI) / 2) ** 2;
  const decay = 1 - elapsedSeconds / durationSeconds;
  const phase = 2 * Math.PI * frequencyHz * elapsedSeconds;
  // Higher harmonics decay faster, which softens the note as it fades.
  const wave = HARMONIC_GAINS.reduce(
    (sum, harmonicGain, index) =>
      sum + harmonicGain * decay ** (3 * (index + 1)) * Math.sin(phase * (index + 1)),
    0,
  );
  return gain * attack * wave;
}

/** Mono 16-bit linear PCM, which both platforms accept as a notification sound. */
function encodeWav(samples: number[]): Buffer {
  const file = Buffer.alloc(WAV_HEADER_BYTES + samples.length * BYTES_PER_SAMPLE);
  file.write('RIFF', 0);
  file.writeUInt32LE(file.length - 8, 4);
  file.write('WAVEfmt ', 8);
  file.writeUInt32LE(16, 16); // Size of the format chunk
  file.writeUInt16LE(1, 20); // Linear PCM
  file.writeUInt16LE(1, 22); // Channel count
  file.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  file.writeUInt32LE(SAMPLE_RATE_HZ * BYTES_PER_SAMPLE, 28);
  file.writeUInt16LE(BYTES_PER_SAMPLE, 32);
  file.writeUInt16LE(BYTES_PER_SAMPLE * 8, 34);
  file.write('data', 36);
  file.writeUInt32LE(file.length - WAV_HEADER_BYTES, 40);
  samples.forEach((sample, index) => file.writeInt16LE(sample, WAV_HEADER_BYTES + index * BYTES_PER_SAMPLE));
  return file;
}

/** Returns the WAV file of `notes`, normalized to PEAK_AMPLITUDE. */
export function synthesizeTone(notes: Note[]): Buffer {
  const durationSeconds = Math.max(...notes.map((note) => note.startSeconds + note.durationSeconds));
  const amplitudes = Array.from({ length: Math.ceil(durationSeconds * SAMPLE_RATE_HZ) }, (_, index) =>
    notes.reduce((sum, note) => sum + calculateAmplitude(note, index / SAMPLE_RATE_HZ), 0),
  );
  const peak = amplitudes.reduce((max, amplitude) => Math.max(max, Math.abs(amplitude)), 0);
  return encodeWav(amplitudes.map((amplitude) => Math.round((amplitude / peak) * PEAK_AMPLITUDE)));
}
