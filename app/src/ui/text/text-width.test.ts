import { estimateWidestWordEm } from './text-width';

it('measures the widest word, which need not be the longest', () => {
  expect(estimateWidestWordEm('illimité maximum')).toBe(estimateWidestWordEm('maximum'));
});

it('ends a word after a hyphen', () => {
  expect(estimateWidestWordEm('arrière-plan')).toBe(estimateWidestWordEm('arrière-'));
});

it('ignores an address that no line can hold', () => {
  expect(estimateWidestWordEm('to a.very.long.address@example.org')).toBe(estimateWidestWordEm('to'));
});
