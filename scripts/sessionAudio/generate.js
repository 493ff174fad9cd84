// Speaks the starter sessions into server/media/files/sessions, where NOTICE.txt credits the voice.
//   node scripts/sessionAudio/generate.js [session id ...]
// Needs Debian's festival, festvox-us-slt-hts and ffmpeg.
import { execFileSync } from 'node:child_process';
import { join } from 'node:path';
import { starterSessions } from '../../server/mindfulness/starterSessions.js';
import { ROOT } from '../project.js';
import { breathingScripts } from './breathing.js';
import { guidedScripts } from './guided.js';

const RATE = 32_000; // The voice's own.
const VOICE = ['(voice_cmu_us_slt_arctic_hts)', `(set! hts_engine_params (cons '("-r" 0.85) hts_engine_params))`];
const VOICE_GAIN = 1.2;
const BELL_SEC = 3;

const secondsOf = (samples) => samples.length / RATE;

function speak(text) {
  const args = [...VOICE.flatMap((command) => ['-eval', command]), '-otype', 'raw'];
  const raw = execFileSync('text2wave', args, { input: text, maxBuffer: Infinity });
  if (raw.length === 0) throw new Error(`Festival made no sound for: ${text}`);
  return Float32Array.from({ length: raw.length / 2 }, (_, at) => (raw.readInt16LE(at * 2) / 32_768) * VOICE_GAIN);
}

function tone(hertz, seconds, volume) {
  return Float32Array.from({ length: seconds * RATE }, (_, index) => {
    const time = index / RATE;
    const envelope = Math.min(1, time / 0.03) * (1 - time / seconds) ** 3;
    const turn = 2 * Math.PI * hertz * time;
    return volume * envelope * (Math.sin(turn) + 0.25 * Math.sin(2 * turn));
  });
}

/** Each layout gives `[second, samples]` pairs. Breaths start at 0, as the player's guide does. */
function layOutBreaths({ id, lengthSec, inhale, hold, exhale }) {
  const cycle = inhale + hold + exhale;
  const breaths = breathingScripts[id];
  if (breaths.length * cycle !== lengthSec) throw new Error(`${id} needs ${lengthSec / cycle} breaths.`);
  const cue = (text, at, room) => {
    const samples = speak(text);
    if (secondsOf(samples) > room) throw new Error(`"${text}" does not fit in ${room} s.`);
    return [at, samples];
  };

  return breaths.flatMap((words, index) => {
    const start = index * cycle;
    const phases = [
      [start, inhale],
      [start + inhale, hold],
      [start + inhale + hold, exhale],
    ];
    const spoken = Array.isArray(words)
      ? words.map((text, phase) => text && cue(text, ...phases[phase]))
      : [words && cue(words, start, cycle)];
    return [[start, tone(523, 1.2, 0.07)], [start + inhale + hold, tone(392, 1.6, 0.07)], ...spoken.filter(Boolean)];
  });
}

function layOutLines({ id, lengthSec }) {
  const spoken = guidedScripts[id].map(speak);
  const speechSec = spoken.reduce((sum, samples) => sum + secondsOf(samples), 0);
  const silence = (lengthSec - 2 * (BELL_SEC + 1) - speechSec) / (spoken.length - 1);
  if (silence < 2) throw new Error(`${id} has too many words for its length.`);
  const bell = tone(440, BELL_SEC, 0.1);
  let next = BELL_SEC;
  const placed = spoken.map((samples) => {
    const at = next;
    next += secondsOf(samples) + silence;
    return [at, samples];
  });
  return [[0, bell], ...placed, [lengthSec - BELL_SEC, bell]];
}

function record(session) {
  const track = new Float32Array(session.lengthSec * RATE);
  for (const [second, samples] of session.inhale ? layOutBreaths(session) : layOutLines(session)) {
    const start = Math.round(second * RATE);
    samples.forEach((sample, index) => (track[start + index] += sample));
  }
  const file = join(ROOT, 'server/media/files/sessions', `${session.id}.m4a`);
  const encode = `-v error -y -f f32le -ar ${RATE} -ac 1 -i - -c:a aac -b:a 32k -movflags +faststart -bitexact`;
  execFileSync('ffmpeg', [...encode.split(' '), file], { input: track });
  console.log(file);
}

const wanted = process.argv.slice(2);
starterSessions.rows.filter(({ id }) => wanted.length === 0 || wanted.includes(id)).forEach(record);
