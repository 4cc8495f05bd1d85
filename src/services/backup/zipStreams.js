export function joinBytes(chunks) {
  const bytes = new Uint8Array(chunks.reduce((size, chunk) => size + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

/** Collects a JSZip stream's chunks, resting on the way. `inspect` may throw to stop it. */
export const drain = (stream, rest, inspect) =>
  new Promise((resolve, reject) => {
    const chunks = [];
    let resting = null;
    let isStopped = false;

    stream
      .on('data', (chunk, { percent }) => {
        if (isStopped) return;
        try {
          inspect?.(chunk);
        } catch (error) {
          isStopped = true;
          stream.pause();
          reject(error);
          return;
        }
        chunks.push(chunk);
        if (resting) return;
        resting = rest(percent / 100)?.then(() => {
          resting = null;
          if (!isStopped) stream.resume();
        });
        if (resting) stream.pause();
      })
      .on('error', reject)
      .on('end', () => resolve(chunks))
      .resume();
  });
