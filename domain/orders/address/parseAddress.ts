import {normalizeText} from '../../text/normalizeText';
import {formatAddressParts, type AddressParts} from './addressParts';
import {parseKoreanAddress} from './parseKoreanAddress';
import {parseRomanizedAddress} from './parseRomanizedAddress';

export function parseAddress(address: string): AddressParts {
  const text = normalizeText(address);
  const koreanParts = parseKoreanAddress(text);
  return formatAddressParts(koreanParts) === ''
    ? parseRomanizedAddress(text)
    : koreanParts;
}
