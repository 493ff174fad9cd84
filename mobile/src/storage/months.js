// A month on disk maps each habit's id to its totals, one base-36 digit a day from the 1st, with
// larger totals in brackets: "88(40)1". Fifty habits over ten years take under half a megabyte.
import { toDay } from '@wellness/core/dates';
import { countOn } from '@wellness/core/log';

export function encodeMonth(month, logs) {
  const first = toDay(`${month}-01`);
  const end = toDay(`${month.slice(0, 5)}${String(Number(month.slice(5)) + 1).padStart(2, '0')}-01`);
  const totals = {};
  for (const [habitId, log] of Object.entries(logs)) {
    let text = '';
    for (let day = first; day < end; day++) {
      const count = countOn(log, day);
      text += count < 36 ? count.toString(36) : `(${count})`;
    }
    text = text.replace(/0+$/, '');
    if (text) totals[habitId] = text;
  }
  return JSON.stringify(totals);
}

function decodeTotals(text) {
  if (typeof text !== 'string') throw new Error('Damaged month');
  const counts = [];
  for (let index = 0; index < text.length; index++) {
    const code = text.charCodeAt(index);
    if (code >= 48 && code <= 57) counts.push(code - 48);
    else if (code >= 97 && code <= 122) counts.push(code - 87);
    else {
      const large = /^\((\d+)\)/.exec(text.slice(index));
      if (!large) throw new Error('Damaged month');
      counts.push(Number(large[1]));
      index += large[0].length - 1;
    }
  }
  return counts;
}

/** `[habitId, run]` pairs for core's withRuns. Throws if the text is damaged. */
export function decodeMonth(month, text) {
  const day = toDay(`${month}-01`);
  return Object.entries(JSON.parse(text)).map(([habitId, totals]) => [habitId, { day, counts: decodeTotals(totals) }]);
}
