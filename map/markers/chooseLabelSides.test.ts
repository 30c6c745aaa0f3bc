import {chooseLabelSides} from './chooseLabelSides';

function buildAnchor(x, y) {
  return {x, y, widthPx: 100};
}

describe('chooseLabelSides', () => {
  it('keeps labels above when they do not overlap', () => {
    expect(chooseLabelSides([buildAnchor(0, 0), buildAnchor(100, 0)])).toEqual([
      'above',
      'above',
    ]);
  });

  it('moves the second of two overlapping labels below', () => {
    expect(chooseLabelSides([buildAnchor(0, 0), buildAnchor(60, 10)])).toEqual([
      'above',
      'below',
    ]);
  });

  it('keeps a label above when both sides are taken', () => {
    const anchor = buildAnchor(0, 0);

    expect(chooseLabelSides([anchor, anchor, anchor])).toEqual([
      'above',
      'below',
      'above',
    ]);
  });
});
