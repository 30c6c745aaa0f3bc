import {customAlphabet} from 'nanoid';

const ID_ALPHABET = '0123456789abcdefghijklmnopqrstuvwxyz';
const ID_LENGTH = 22;

/** Returns a random id that is valid in a document path and in a URL. */
export const generateId: () => string = customAlphabet(ID_ALPHABET, ID_LENGTH);
