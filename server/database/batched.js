/**
 * Lets concurrent requests share one trip to the database. Calls that arrive while a batch runs form the
 * next one, so a lone call waits for nothing. `run(items)` gives one result, or promise of one, for each.
 */
export function batched(run, { maxWeight = 200, weigh = () => 1 } = {}) {
  const waiting = [];
  let draining = false;

  function takeBatch() {
    let weight = 0;
    const end = waiting.findIndex((call, index) => (weight += weigh(call.item)) > maxWeight && index > 0);
    return waiting.splice(0, end < 0 ? waiting.length : end);
  }

  async function drain() {
    const calls = takeBatch();
    try {
      const results = await run(calls.map((call) => call.item));
      calls.forEach((call, index) => call.resolve(results[index]));
    } catch (error) {
      for (const call of calls) call.reject(error);
    }
    draining = waiting.length > 0;
    if (draining) setImmediate(drain);
  }

  return (item) =>
    new Promise((resolve, reject) => {
      waiting.push({ item, resolve, reject });
      if (!draining) setImmediate(drain);
      draining = true;
    });
}
