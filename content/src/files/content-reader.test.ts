import { createCachedLoader } from './content-reader';
import { nodeContentReader } from './node-content-reader';

it('loads once for concurrent and later calls', async () => {
  const load = jest.fn().mockResolvedValue('content');
  const loadCached = createCachedLoader(load);

  await Promise.all([loadCached(nodeContentReader), loadCached(nodeContentReader)]);
  await loadCached(nodeContentReader);

  expect(load).toHaveBeenCalledTimes(1);
});

it('loads again after a rejection', async () => {
  const load = jest.fn().mockRejectedValueOnce(new Error('Read failed')).mockResolvedValue('content');
  const loadCached = createCachedLoader(load);

  await expect(loadCached(nodeContentReader)).rejects.toThrow('Read failed');
  await expect(loadCached(nodeContentReader)).resolves.toBe('content');
});
