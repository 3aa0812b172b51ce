import { createTestStore } from '../../../test/create-test-store';
import { displaySettingsAtom, updateDisplaySettingsAtom } from '../settings/settings';
import { STATE_MODULES } from '../state-modules';

const FEATURE_ERROR = new Error('Feature failure');

function throwFeatureError() {
  throw FEATURE_ERROR;
}

function createStoreWithModule(moduleFields) {
  STATE_MODULES.splice(1, 0, { storedDefinitions: [], ...moduleFields });
  return createTestStore();
}

afterEach(() => STATE_MODULES.splice(1, 1));

describe.each(['startSubscriptions', 'startDeferredSubscriptions', 'refreshState'])(
  'a module whose %s throws',
  (name) => {
    it('does not prevent the scheduling of adhans', async () => {
      const { services } = await createStoreWithModule({ [name]: throwFeatureError });

      expect(services.notifications.listPending()).not.toHaveLength(0);
    });

    it('is logged', async () => {
      const { services } = await createStoreWithModule({ [name]: throwFeatureError });

      expect(services.logger.errors).toMatchObject([{ cause: FEATURE_ERROR }]);
    });
  },
);

it('completes a write whose listener in another module throws', async () => {
  const { store } = await createStoreWithModule({
    startSubscriptions: (moduleStore) => moduleStore.sub(displaySettingsAtom, throwFeatureError),
  });

  expect(() => store.set(updateDisplaySettingsAtom, { theme: 'dark' })).not.toThrow();
});
