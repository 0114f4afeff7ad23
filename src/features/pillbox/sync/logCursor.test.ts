import {selectNewRecords} from './logCursor';

const LAST_SEQ = 40;

const selectSeqs = (seqs: number[]) => {
  const page = seqs.map(seq => ({
    seq,
    boxTime: 0,
    era: 1,
    isClockSet: true,
    compartment: null,
  }));
  return selectNewRecords(page, LAST_SEQ).map(record => record.seq);
};

describe('selectNewRecords', () => {
  test('ignores a repeated record', () => {
    expect(selectSeqs([41, 41, 42])).toEqual([41, 42]);
  });

  test('ignores a record that is already stored', () => {
    expect(selectSeqs([40, 41])).toEqual([41]);
  });

  test.each([
    ['is empty', []],
    ['holds nothing new', [39, 40]],
    ['starts after a gap', [42, 43]],
    ['skips a seq', [41, 43]],
    ['is out of order', [42, 41]],
  ])('rejects a page that %s', (_description, seqs) => {
    expect(() => selectSeqs(seqs)).toThrow(
      expect.objectContaining({code: 'invalidData'}),
    );
  });
});
