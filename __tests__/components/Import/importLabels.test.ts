import { getSourcePlayerName } from '../../../src/components/Import/importLabels';
import { createImportPlayer } from '../../fixtures/imports';

it('returns the file’s spelling of a shortened name', () => {
  const player = createImportPlayer('A. Wolfgang Maximilian', {
    name: 'A. Wolfgang Maximili',
  });

  expect(getSourcePlayerName(player)).toBe('A. Wolfgang Maximilian');
});
