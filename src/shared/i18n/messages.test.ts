import {flattenObject} from 'es-toolkit';
import {en} from './en';
import {ko} from './ko';

function listPlaceholders(message) {
  return [...new Set(String(message).match(/(?<=\{\{)\w+/g))].sort();
}

it('each message has the same placeholders in Korean and English', () => {
  const koreanMessages = flattenObject(ko);
  const mismatchedKeys = Object.entries(flattenObject(en))
    .filter(
      ([key, message]) =>
        listPlaceholders(message).join() !==
        listPlaceholders(koreanMessages[key]).join(),
    )
    .map(([key]) => key);

  expect(mismatchedKeys).toEqual([]);
});
