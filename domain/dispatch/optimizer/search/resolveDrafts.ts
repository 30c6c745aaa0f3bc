import type {Search} from './search';

/** Commits the drafts if they add less than `maxCost`, else discards them. Returns whether it committed. */
export function resolveDrafts(
  {solution, objective}: Search,
  maxCost: number,
): boolean {
  // The first test assumes that the drafts have no crossing, so it never rejects an acceptable change.
  if (objective.getDraftCost(solution) < maxCost) {
    solution.countDraftCrossings();
    if (objective.getDraftCost(solution) < maxCost) {
      solution.commitDrafts();
      return true;
    }
  }
  solution.discardDrafts();
  return false;
}
