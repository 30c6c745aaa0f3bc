/** A card has one line for the address, which the name of the capital would half fill. */
export function shortenAddress(address: string): string {
  return address.replace(/^서울(특별시|시)? /, '');
}
