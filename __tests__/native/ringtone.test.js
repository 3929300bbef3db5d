import { ANDROID_RESOURCE_DIRECTORY, readBytes } from './projectFiles';

const WAV_SAMPLE_RATE_OFFSET = 24;
const WAV_DATA_OFFSET = 44;
const FULL_SCALE = 32768;

const wav = readBytes('ios/Pagebell/ringtone.wav');
const sampleRateHz = wav.readUInt32LE(WAV_SAMPLE_RATE_OFFSET);
const samples = new Int16Array(
  Uint8Array.from(wav.subarray(WAV_DATA_OFFSET)).buffer,
);

test('lasts the 28 s after which in-app ringing takes over on iOS', () => {
  expect(samples.length / sampleRateHz).toBe(28);
});

test('has an RMS level above -12 dBFS', () => {
  const energy = samples.reduce(
    (total, sample) => total + (sample / FULL_SCALE) ** 2,
    0,
  );

  expect(10 * Math.log10(energy / samples.length)).toBeGreaterThan(-12);
});

test('is silent at the loop point', () => {
  expect([samples.at(-1), samples[0]]).toEqual([0, 0]);
});

test('ships the same loop on both platforms', () => {
  const fileName = 'incallmanager_ringtone.mp3';
  const androidLoop = readBytes(
    `${ANDROID_RESOURCE_DIRECTORY}/raw/${fileName}`,
  );

  expect(androidLoop.equals(readBytes(`ios/Pagebell/${fileName}`))).toBe(true);
});
