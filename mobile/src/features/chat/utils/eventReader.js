/** Reads server-sent events from a growing response: call the result with all the text so far. */
export function createEventReader(onEvent) {
  let read = 0;
  return (text) => {
    for (let end = text.indexOf('\n\n', read); end !== -1; end = text.indexOf('\n\n', read)) {
      // Not `.`, which stops at the Unicode line separators that JSON leaves as they are.
      const event = /^event: (\w+)\ndata: ([^\n]*)$/.exec(text.slice(read, end));
      read = end + 2;
      if (event) onEvent(event[1], JSON.parse(event[2]));
    }
  };
}
