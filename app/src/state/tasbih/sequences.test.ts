import { createTestStore } from '../../../test/create-test-store';
import { getSequencePosition } from '../../domain/tasbih/sequence';
import { decrementSequenceAtom, incrementSequenceAtom } from './sequences';
import { getTallyAtom } from './tallies';

const PHRASE_IDS = ['praise-subhanallah', 'praise-alhamdulillah', 'praise-allahu-akbar'];

async function countSequence(tapCount: number) {
  const { store, services } = await createTestStore();
  for (let index = 0; index < tapCount; index++) store.set(incrementSequenceAtom, 'sequence-takbir');
  return {
    store,
    services,
    listTotals: () => PHRASE_IDS.map((id) => store.get(getTallyAtom(id)).lifetimeCount),
  };
}

it.each([
  [32, 0, 32, 0],
  [33, 1, 0, 0],
  [99, 2, 33, 0],
  [100, 2, 34, 1],
  [101, 0, 1, 1],
])(
  'shows %i taps as step %i with a count of %i after %i rounds',
  (tapCount, stepIndex, count, roundCount) => {
    expect(getSequencePosition('sequence-takbir', tapCount)).toMatchObject({ stepIndex, count, roundCount });
  },
);

it('adds each tap to the lifetime total of its phrase', async () => {
  const { listTotals } = await countSequence(100);

  expect(listTotals()).toEqual([33, 33, 34]);
});

it('takes an undone tap off the phrase of the previous step', async () => {
  const { store, listTotals } = await countSequence(33);

  store.set(decrementSequenceAtom, 'sequence-takbir');

  expect(listTotals()).toEqual([32, 0, 0]);
});

it('plays one haptic at the end of a step and another at the end of the round', async () => {
  const { services } = await countSequence(100);

  const patterns = services.haptics.playedPatterns.filter((pattern) => pattern !== 'tap');
  expect(patterns).toEqual(['success', 'success', 'completion']);
});
