import { createSerialQueue } from './serial-queue';

it('starts a task after the previous one has finished', async () => {
  const queue = createSerialQueue();
  const finishedTasks: string[] = [];

  void queue.enqueueTask(async () => {
    await new Promise((resolve) => setTimeout(resolve, 0));
    finishedTasks.push('first');
  });
  await queue.enqueueTask(async () => finishedTasks.push('second'));

  expect(finishedTasks).toEqual(['first', 'second']);
});

it('runs the next task after a rejection', async () => {
  const queue = createSerialQueue();

  const results = await Promise.allSettled([
    queue.enqueueTask(() => Promise.reject(new Error('first'))),
    queue.enqueueTask(async () => 'second'),
  ]);

  expect(results).toMatchObject([{ status: 'rejected' }, { value: 'second' }]);
});
