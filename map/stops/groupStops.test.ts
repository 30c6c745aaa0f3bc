import {groupStops} from './groupStops';

function buildStop(id, fields = {}) {
  return {
    id,
    label: id,
    color: '#1B4FD8',
    position: {lat: 37.5, lng: 127},
    ...fields,
  };
}

function getGroupIds(stops) {
  return groupStops(stops).map(group => group.map(stop => stop.id));
}

describe('groupStops', () => {
  it('groups stops at one position', () => {
    expect(getGroupIds([buildStop('a'), buildStop('b')])).toEqual([['a', 'b']]);
  });

  it('separates stops that are 11 m apart', () => {
    const stops = [
      buildStop('a'),
      buildStop('b', {position: {lat: 37.5001, lng: 127}}),
    ];

    expect(getGroupIds(stops)).toEqual([['a'], ['b']]);
  });

  it('starts a group with the pending stop that has the lowest number', () => {
    const stops = [
      buildStop('delivered', {number: 1, status: 'delivered'}),
      buildStop('later', {number: 3}),
      buildStop('next', {number: 2}),
    ];

    expect(getGroupIds(stops)).toEqual([['next', 'later', 'delivered']]);
  });

  it('starts a group with its selected stop, even a delivered one', () => {
    const stops = [
      buildStop('pending'),
      buildStop('selected', {status: 'delivered', isSelected: true}),
    ];

    expect(getGroupIds(stops)).toEqual([['selected', 'pending']]);
  });
});
