import {chooseLabelSides} from './chooseLabelSides';

function buildDot(x, y) {
  return {x, y, widthPx: 100};
}

describe('chooseLabelSides', () => {
  it('keeps labels above when they do not overlap', () => {
    expect(chooseLabelSides([buildDot(0, 0), buildDot(100, 0)])).toEqual([
      'above',
      'above',
    ]);
  });

  it('moves the second of two overlapping labels below', () => {
    expect(chooseLabelSides([buildDot(0, 0), buildDot(60, 10)])).toEqual([
      'above',
      'below',
    ]);
  });

  it('gives a label no side when both sides are taken', () => {
    const dot = buildDot(0, 0);

    expect(chooseLabelSides([dot, dot, dot])).toEqual([
      'above',
      'below',
      'none',
    ]);
  });
});
