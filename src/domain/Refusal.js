/** A failure that the driver can be told about: `reason` names a sentence in the string tables. */
export class Refusal extends Error {
  constructor(reason, values = {}) {
    super(reason);
    this.reason = reason;
    this.values = values;
  }
}
