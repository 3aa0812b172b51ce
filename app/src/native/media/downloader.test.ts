import { cleanup } from '@kesha-antonov/react-native-background-downloader';
import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';

import { createDownloader } from './downloader';

const TASK = {
  taskId: 'husary.1.a',
  url: 'https://backend.invalid/001.mp3',
  destinationUri: 'file:///My%20Files/a.part',
};
const NATIVE_STATES = { TaskRunning: 0, TaskSuspended: 1, TaskCanceling: 2, TaskCompleted: 3 };
const METHOD_NAMES = [
  'download',
  'pauseTask',
  'resumeTask',
  'stopTask',
  'completeHandler',
  'setAllowsCellularAccess',
  'addListener',
  'removeListeners',
];

/** Runs the library's real JavaScript on a mock of its native module. */
function createTestDownloader(existingTasks = []) {
  const nativeModule = {
    ...NATIVE_STATES,
    ...Object.fromEntries(METHOD_NAMES.map((name) => [name, jest.fn()])),
    getExistingDownloadTasks: async () => existingTasks,
  };
  NativeModules.RNBackgroundDownloader = nativeModule;
  const downloader = createDownloader();
  const events = [];
  downloader.subscribe((event) => events.push(event));
  return { downloader, nativeModule, events };
}

afterEach(() => {
  cleanup();
  jest.restoreAllMocks();
});

it('starts a task with a plain destination path', () => {
  const { downloader, nativeModule } = createTestDownloader();

  downloader.startTask(TASK);

  expect(nativeModule.download).toHaveBeenCalledWith(
    expect.objectContaining({ id: TASK.taskId, url: TASK.url, destination: '/My Files/a.part' }),
  );
});

it.each(['pauseTask', 'resumeTask', 'stopTask'])('forwards %s', (methodName) => {
  const { downloader, nativeModule } = createTestDownloader();
  downloader.startTask(TASK);

  downloader[methodName](TASK.taskId);

  expect(nativeModule[methodName]).toHaveBeenCalledWith(TASK.taskId);
});

it.each([
  ['downloadComplete', 'done'],
  ['downloadFailed', 'failed'],
])('reports %s and ends the iOS background session', (eventName, expectedType) => {
  const { downloader, nativeModule, events } = createTestDownloader();
  downloader.startTask(TASK);

  DeviceEventEmitter.emit(eventName, { id: TASK.taskId });

  expect(events).toEqual([{ type: expectedType, taskId: TASK.taskId }]);
  expect(nativeModule.completeHandler).toHaveBeenCalledWith(TASK.taskId);
});

it.each([
  [-1, 'interrupted'],
  [404, 'failed'],
])('reports error code %d as "%s"', (errorCode, expectedType) => {
  const { downloader, events } = createTestDownloader();
  downloader.startTask(TASK);

  DeviceEventEmitter.emit('downloadFailed', { id: TASK.taskId, errorCode });

  expect(events).toEqual([{ type: expectedType, taskId: TASK.taskId }]);
});

it('stops its tasks before it replaces the session with one that refuses mobile data', async () => {
  const { downloader, nativeModule } = createTestDownloader();
  const calls = [];
  for (const name of ['stopTask', 'setAllowsCellularAccess'])
    nativeModule[name].mockImplementation((value) => calls.push([name, value]));
  downloader.startTask(TASK);

  await downloader.resetQueue({ allowsMobileData: false });

  expect(calls).toEqual([
    ['stopTask', TASK.taskId],
    ['setAllowsCellularAccess', false],
  ]);
  expect(downloader.allowsMobileData).toBe(false);
});

it('stops a failed task', () => {
  const { downloader, nativeModule } = createTestDownloader();
  downloader.startTask(TASK);

  DeviceEventEmitter.emit('downloadFailed', { id: TASK.taskId, errorCode: -1 });

  expect(nativeModule.stopTask).toHaveBeenCalledWith(TASK.taskId);
});

it.each([
  ['android', 1],
  ['ios', 0],
])('pauses a stalled task on %s %d times', (platform, expectedCallCount) => {
  jest.replaceProperty(Platform, 'OS', platform);
  const { downloader, nativeModule } = createTestDownloader();
  downloader.startTask(TASK);

  downloader.pauseStalledTask(TASK.taskId);

  expect(nativeModule.pauseTask).toHaveBeenCalledTimes(expectedCallCount);
});

it.each([
  ['TaskRunning', 'running'],
  ['TaskSuspended', 'paused'],
  ['TaskCompleted', 'done'],
])('lists a task in state %s as "%s"', async (stateName, expectedState) => {
  const { downloader } = createTestDownloader([
    { id: 'a', state: NATIVE_STATES[stateName], bytesDownloaded: 9, bytesTotal: 9 },
  ]);

  expect(await downloader.listTasks()).toEqual([{ taskId: 'a', state: expectedState, receivedByteCount: 9 }]);
});

it('reports the progress of a task from an earlier launch', async () => {
  const { downloader, events } = createTestDownloader([{ id: 'a', state: NATIVE_STATES.TaskRunning }]);
  await downloader.listTasks();

  DeviceEventEmitter.emit('downloadProgress', [{ id: 'a', bytesDownloaded: 5, bytesTotal: 9 }]);

  expect(events).toEqual([{ type: 'progress', taskId: 'a', receivedByteCount: 5 }]);
});
