import { CITIES, offsetByMetres } from '@crowd/core';
import { expect, test } from 'vitest';
import { verifyEntry } from './verify-entry';

const here = CITIES.BLR.centre;
const entry = { ...here, name: 'Made-up Café', otherNames: ['Old Name'], sourceId: 'node/1' };
const record = (sourceId, name, metres) => ({
  sourceId,
  names: [name],
  position: offsetByMetres(here, metres),
});

test('the record with the same id verifies an entry up to 30 m, whatever its name', () => {
  expect(verifyEntry(entry, [record('node/1', 'Anything', 30)])).toBeNull();
  expect(verifyEntry(entry, [record('node/1', 'Anything', 31)])).toBe('node/1 is 31 m away');
});

test('a namesake close by does not excuse a record that has moved', () => {
  const records = [record('node/1', 'Made-up Café', 400), record('node/2', 'Made-up Café', 0)];
  expect(verifyEntry(entry, records)).toBe('node/1 is 400 m away');
});

test('with no record of that id, the nearest of the same name or another name counts', () => {
  const farBranch = record(null, 'made up cafe', 900);
  expect(verifyEntry(entry, [farBranch, record(null, 'OLD NAME', 5)])).toBeNull();
  expect(verifyEntry(entry, [farBranch])).toBe('the nearest record of that name is 900 m away');
});

test('a neighbour verifies nothing, even when neither has an id', () => {
  expect(verifyEntry({ ...entry, sourceId: null }, [record(null, 'Next Door', 0)])).toBe(
    'no record has its id or its name',
  );
});
