import JSZip from 'jszip';
import { drain } from '../../../src/services/backup/zipStreams';
import { idle } from '../../support/storedBooks';
import { zipOf } from './backupFiles';

test('a refusal stops the unpacking, and does not only ignore the rest', async () => {
  const bytes = await zipOf({ long: 'a'.repeat(200_000) }, { compression: 'STORE' });
  const onChunk = jest.fn();
  const stream = (await JSZip.loadAsync(bytes)).file('long').internalStream('uint8array');
  const refuse = () => {
    throw new Error('Enough');
  };

  await expect(drain(stream.on('data', onChunk), () => null, refuse)).rejects.toThrow('Enough');
  for (let turns = 0; turns < 20; turns += 1) await idle();
  expect(onChunk).toHaveBeenCalledTimes(1);
});
