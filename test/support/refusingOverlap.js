/** A native call that takes a moment, and fails if it is made again before then. */
export function refusingOverlap(result = () => undefined) {
  let busy = false;
  return async () => {
    if (busy) throw new Error('Another request is in progress');
    busy = true;
    await new Promise((resolve) => setTimeout(resolve));
    busy = false;
    return result();
  };
}
