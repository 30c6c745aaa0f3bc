import {mapValues, pickBy} from 'es-toolkit';

function getTextContent(node) {
  return typeof node === 'string'
    ? node
    : node.children.map(getTextContent).join('');
}

/** Returns the `findBy` queries of `view`. On failure they print its visible text, not its thousands of elements. */
export function createConciseQueries(view) {
  const findQueries = pickBy(view, (_query, name) => name.startsWith('find'));
  return mapValues(findQueries, query => async (...args) => {
    const failure = new Error();
    try {
      return await query(...args);
    } catch (error) {
      const visibleText = view
        .queryAllByText(/\S/)
        .map(getTextContent)
        .join(' | ');
      failure.message = `${error.message.split('\n')[0]}\n\nVisible text: ${visibleText}`;
      throw failure;
    }
  });
}
