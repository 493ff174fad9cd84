// Server-sent events. Writing after the app has gone away does nothing.
import { PassThrough } from 'node:stream';

const HEARTBEAT_MS = 3000;

export const wantsEvents = (request) => /\btext\/event-stream\b/i.test(request.headers.accept);

export function openEventStream(reply) {
  const body = new PassThrough();
  const heartbeat = setInterval(() => body.write(': waiting\n\n'), HEARTBEAT_MS);
  reply.type('text/event-stream; charset=utf-8').header('x-accel-buffering', 'no').send(body);

  const send = (event, data) => body.write(`event: ${event}\ndata: ${JSON.stringify(data)}\n\n`);
  return {
    send,
    end(event, data) {
      clearInterval(heartbeat);
      send(event, data);
      body.end();
    },
  };
}
