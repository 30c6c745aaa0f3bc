import {listOutboxItems} from './listOutboxItems';

const REFUSAL = {errorCode: 'notFound', params: {}};
const buildOperation = (name, orderingKey, refusal = null) => ({
  name,
  orderingKey,
  refusal,
});
const listNames = operations =>
  listOutboxItems(operations).map(item => item.name);

it('lists a recorded trip once, without its track uploads', () => {
  const operations = [
    buildOperation('startTrip', 'trip/a'),
    buildOperation('uploadTrackChunk', 'track/a'),
    buildOperation('finishTrip', 'trip/a'),
    buildOperation('editTrip', 'trip/a'),
  ];

  expect(listNames(operations)).toEqual(['finishTrip']);
});

it('lists the refused operation of a trip', () => {
  const operations = [
    buildOperation('startTrip', 'trip/a', REFUSAL),
    buildOperation('finishTrip', 'trip/a'),
  ];

  expect(listNames(operations)).toEqual(['startTrip']);
});

it('lists a refused track upload', () => {
  expect(
    listNames([buildOperation('uploadTrackChunk', 'track/a', REFUSAL)]),
  ).toEqual(['uploadTrackChunk']);
});
