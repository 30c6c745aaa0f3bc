import {buildFeedbackSequences} from './feedbackSequences';

function buildStop(seq, completedAt) {
  return {lat: 37 + seq / 10, lng: 127, seq, completedAt};
}

describe('buildFeedbackSequences', () => {
  it('lists the locations by seq', () => {
    expect(
      buildFeedbackSequences([buildStop(2, 20), buildStop(1, 10)]),
    ).toMatchObject({
      locationKeys: ['37.1000,127.0000', '37.2000,127.0000'],
      plannedSeq: [0, 1],
    });
  });

  it('orders actualSeq by completedAt', () => {
    const stops = [buildStop(1, 10), buildStop(2, 30), buildStop(3, 20)];

    expect(buildFeedbackSequences(stops).actualSeq).toEqual([0, 2, 1]);
  });

  it('keeps the planned order of stops with equal completedAt', () => {
    const stops = [buildStop(2, 10), buildStop(1, 10)];

    expect(buildFeedbackSequences(stops).actualSeq).toEqual([0, 1]);
  });

  it('omits a pending stop from actualSeq', () => {
    const stops = [buildStop(1, null), buildStop(2, 10)];

    expect(buildFeedbackSequences(stops).actualSeq).toEqual([1]);
  });
});
