import type {Search} from '../search/search';

/**
 * Considers a change that makes `node` and the order `neighbor` adjacent. It drafts the change and
 * returns true if the estimated cost is below `maxCost`. The estimate takes constant time because
 * it leaves out lateness, crossings and the biases within a reversed segment.
 */
export type LocalMove = (
  search: Search,
  node: number,
  neighbor: number,
  maxCost: number,
) => boolean;
