import {selectPurposeRule} from './purposeRules';

const A_TO_B = {originCells: ['a'], destCells: ['b'], finishedAt: 100};

function buildRule(overrides) {
  return {
    originCell: 'a',
    destCell: 'b',
    purpose: 'personal',
    updatedAt: 1,
    ...overrides,
  };
}

it('does not match a personal rule in reverse', () => {
  const rule = buildRule({originCell: 'b', destCell: 'a'});

  expect(selectPurposeRule([rule], A_TO_B)).toBeUndefined();
});

it('does not match a rule that shares only the origin', () => {
  expect(
    selectPurposeRule([buildRule({destCell: 'c'})], A_TO_B),
  ).toBeUndefined();
});

it('prefers a newer reverse commute rule to an older forward rule', () => {
  const rules = [
    buildRule({updatedAt: 1}),
    buildRule({
      originCell: 'b',
      destCell: 'a',
      purpose: 'commute',
      updatedAt: 2,
    }),
  ];

  expect(selectPurposeRule(rules, A_TO_B).purpose).toBe('commute');
});
