/** Returns a function that starts each job once the one before it has ended, well or badly. */
export function createJobQueue() {
  let latest = Promise.resolve();
  return (job) => {
    latest = latest.then(job, job);
    return latest;
  };
}
