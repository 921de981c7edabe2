import { assignColumn } from '@utils/yardImport';

describe('assignColumn', () => {
  it('takes the column from its previous field', () => {
    expect(assignColumn({ name: [0] }, 0, 'clientName')).toEqual({ name: [], clientName: [0] });
  });

  it('replaces the column of a single-valued field', () => {
    expect(assignColumn({ city: [2] }, 5, 'city')).toEqual({ city: [5] });
  });

  it('joins address columns in the order of the file', () => {
    expect(assignColumn({ address: [10] }, 2, 'address')).toEqual({ address: [2, 10] });
  });
});
