/**
 * Lets concurrent requests share one trip to the database. Calls that arrive while every lane is busy form
 * the next batch, so a lone call waits for nothing. `run(items)` gives one result, or promise of one, for each.
 */
export function batched(run, { lanes = 1, maxWeight = 200, weigh = () => 1 } = {}) {
  const waiting = [];
  let [busyLanes, scheduled] = [0, false];

  function takeBatch() {
    let weight = 0;
    const end = waiting.findIndex((call, index) => (weight += weigh(call.item)) > maxWeight && index > 0);
    return waiting.splice(0, end < 0 ? waiting.length : end);
  }

  function schedule() {
    if (scheduled || busyLanes === lanes || waiting.length === 0) return;
    scheduled = true;
    setImmediate(runBatch);
  }

  async function runBatch() {
    const calls = takeBatch();
    scheduled = false;
    busyLanes++;
    schedule();
    try {
      const results = await run(calls.map((call) => call.item));
      calls.forEach((call, index) => call.resolve(results[index]));
    } catch (error) {
      for (const call of calls) call.reject(error);
    }
    busyLanes--;
    schedule();
  }

  return (item) =>
    new Promise((resolve, reject) => {
      waiting.push({ item, resolve, reject });
      schedule();
    });
}
