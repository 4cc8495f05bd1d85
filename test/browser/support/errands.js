// Steps that several flows take on the way to what they test.

/** From a screen with "New shift", and back to it. */
export async function logShift(driver, fields) {
  await driver.tap('New shift');
  await driver.fillIn(fields);
  await driver.tap('Save');
  await driver.seeNo('Date and hours');
}

/** From the shift editor, and back to it. */
export async function logTrip(driver, fields) {
  await driver.tap('Add trip');
  await driver.fillIn(fields);
  await driver.tap('Save');
  await driver.seeNo('New trip');
}

/** From an editor: its Delete, then the question's. */
export async function deleteRecord(driver, kind) {
  await driver.tap('Delete');
  await driver.see(`Delete this ${kind}?`);
  await driver.tap('Delete');
  await driver.seeNo(`Edit ${kind}`);
}

/** From Settings or the first launch. Resolves once `choice` is stored and shown in its row. */
export async function chooseSetting(driver, setting, choice) {
  await driver.open(setting);
  await driver.choose(new RegExp(`^${choice}`));
  await driver.find('button', new RegExp(choice)).waitFor();
}

/** From Settings. Gives the file, and leaves open the question whether it was stored. */
export const backUp = (driver) => driver.sharedFile(() => driver.open('Backup'));

export async function restore(driver, file, button = 'Restore') {
  await driver.pickFile(button, file);
  await driver.tap('Replace');
  await driver.see('Backup restored');
}
