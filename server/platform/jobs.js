// Work outside a request. Every process runs every job, so a job must be safe to run twice at once.
import { Cron } from 'croner';

export function addJobs(app) {
  const jobs = new Map();
  const running = new Set();

  /** Lets work outlive its request. A failure is logged, and closing waits for it. */
  app.decorate('inBackground', (name, promise) => {
    const tracked = promise
      .catch((err) => app.log.error({ err }, `${name} failed`))
      .finally(() => running.delete(tracked));
    running.add(tracked);
    return tracked;
  });

  app.decorate('schedule', (name, pattern, work) => {
    const tick = () => app.inBackground(name, app.runJob(name));
    jobs.set(name, { work, cron: new Cron(pattern, { protect: true, unref: true }, tick) });
  });

  app.decorate('runJob', async (name) => jobs.get(name).work());

  app.addHook('onClose', async () => {
    for (const { cron } of jobs.values()) cron.stop();
    await Promise.all(running);
  });
}
