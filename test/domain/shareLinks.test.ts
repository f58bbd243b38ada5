import { parseSheetIds } from '../../domain/shareLinks';

describe('parseSheetIds', () => {
  it.each(['social-housing', '_V1St', '-Nabc', 'dora:123'])('accepts the id "%s"', id => {
    expect(parseSheetIds(id)).toEqual([id]);
  });

  it('drops repeated ids', () => {
    expect(parseSheetIds('a,b,a')).toEqual(['a', 'b']);
  });

  it.each(['', '..', 'a,,b', 'a/b', 'a,b,c,d,e,f,g,h,i,j,k'])('refuses "%s"', idsSegment => {
    expect(parseSheetIds(idsSegment)).toBeUndefined();
  });
});
