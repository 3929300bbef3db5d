// Synthesizes the ringtone and encodes it for both platforms. Needs sox and lame on PATH.
import { execFileSync } from 'node:child_process';
import { copyFileSync } from 'node:fs';

const ANDROID_LOOP_PATH =
  'android/app/src/main/res/raw/incallmanager_ringtone.mp3';
const IOS_LOOP_PATH = 'ios/Pagebell/incallmanager_ringtone.mp3';
const IOS_NOTIFICATION_SOUND_PATH = 'ios/Pagebell/ringtone.wav';

const SAMPLE_RATE_HZ = 22050;
const LOOP_SECONDS = 4;
// iOS replaces a notification sound of 30 s or more with the default sound.
const NOTIFICATION_SOUND_SECONDS = 28;
const NOTE_SECONDS = 0.42;
const ATTACK_SECONDS = 0.003;
const SATURATION_GAIN = 0.6;
const PEAK_AMPLITUDE = 0.95 * 32767;

const [C6, E6, G6, C7] = [1046.5, 1318.5, 1568, 2093];

// The partial an octave below each note stays audible with high-frequency hearing
// loss; the others cover 1 to 4 kHz, where a phone's speaker is loudest.
const PARTIALS = [
  { ratio: 0.5, gain: 0.45 },
  { ratio: 1, gain: 1 },
  { ratio: 1.5, gain: 0.25 },
  { ratio: 2, gain: 0.5 },
  { ratio: 2.76, gain: 0.25 },
];

function buildPhrase({ startSeconds, intervalSeconds, frequencies }) {
  return frequencies.map((frequency, index) => ({
    frequency,
    startSeconds: startSeconds + index * intervalSeconds,
  }));
}

// Two rising arpeggios and a bell trill. The loop ends in silence, which hides
// the padding that MP3 encoding adds at the loop point.
const NOTES = [
  { startSeconds: 0, intervalSeconds: 0.12, frequencies: [C6, E6, G6, C7] },
  { startSeconds: 0.8, intervalSeconds: 0.12, frequencies: [C6, E6, G6, C7] },
  {
    startSeconds: 1.6,
    intervalSeconds: 0.08,
    frequencies: Array(10).fill([G6, C7]).flat(),
  },
].flatMap(buildPhrase);

function sumValues(values) {
  return values.reduce((total, value) => total + value, 0);
}

function getNoteSample({ frequency, startSeconds }, timeSeconds) {
  const elapsedSeconds = timeSeconds - startSeconds;
  if (elapsedSeconds < 0 || elapsedSeconds > NOTE_SECONDS) {
    return 0;
  }
  const attack = Math.min(elapsedSeconds / ATTACK_SECONDS, 1);
  const decay = (1 - elapsedSeconds / NOTE_SECONDS) ** 3;
  // Absolute time keeps overlapping notes of one pitch in phase.
  const phase = 2 * Math.PI * frequency * timeSeconds;
  const partialSamples = PARTIALS.map(
    ({ ratio, gain }) => gain * Math.sin(ratio * phase),
  );
  return attack * decay * sumValues(partialSamples);
}

// Returns mono 16-bit PCM. Soft saturation raises loudness without clipping.
function synthesizePcm(durationSeconds) {
  const length = durationSeconds * SAMPLE_RATE_HZ;
  return Int16Array.from({ length }, (_, index) => {
    const timeSeconds = (index / SAMPLE_RATE_HZ) % LOOP_SECONDS;
    const mix = sumValues(NOTES.map(note => getNoteSample(note, timeSeconds)));
    return PEAK_AMPLITUDE * Math.tanh(SATURATION_GAIN * mix);
  });
}

function runEncoder(command, pcm) {
  const [program, ...programArguments] = command.split(' ');
  execFileSync(program, programArguments, { input: pcm });
}

runEncoder(
  `lame --quiet -r -s ${SAMPLE_RATE_HZ / 1000} -m m -b 96 - ${ANDROID_LOOP_PATH}`,
  synthesizePcm(LOOP_SECONDS),
);
copyFileSync(ANDROID_LOOP_PATH, IOS_LOOP_PATH);
runEncoder(
  `sox -t s16 -r ${SAMPLE_RATE_HZ} -c 1 - ${IOS_NOTIFICATION_SOUND_PATH}`,
  synthesizePcm(NOTIFICATION_SOUND_SECONDS),
);
