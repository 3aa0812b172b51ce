import fc from 'fast-check';

import { getFakeRecordingSize } from '../../../../dev/fakes/media/fake-media-source';
import { createTestStore, flushPromises } from '../../../test/create-test-store';
import { getAudioPath, PARTIAL_DIRECTORY } from '../../domain/downloads/download-paths';
import {
  pauseDownloadsAtom,
  removeDownloadsAtom,
  resumeDownloadsAtom,
  startDownloadsAtom,
} from './download-actions';
import { getDownloadStatusAtom } from './downloads';

const REQUESTS = [113, 114].map((surah) => ({
  reciterId: 'alafasy',
  surah,
  byteCount: getFakeRecordingSize(surah).byteCount,
}));
const USER_ACTIONS = {
  start: startDownloadsAtom,
  pause: pauseDownloadsAtom,
  resume: resumeDownloadsAtom,
  cancel: removeDownloadsAtom,
};

const indexArbitrary = fc.nat(7);
const stepArbitrary = fc.oneof(
  {
    weight: 4,
    arbitrary: fc.record({
      action: fc.constantFrom('start', 'start', 'pause', 'resume', 'cancel'),
      index: indexArbitrary,
    }),
  },
  {
    weight: 4,
    arbitrary: fc.record({
      transfer: fc.constantFrom('progress', 'done', 'failed', 'interrupted'),
      fraction: fc.constantFrom(0.4, 1),
      index: indexArbitrary,
      isLate: fc.boolean(),
    }),
  },
  { weight: 1, arbitrary: fc.record({ relaunch: fc.constantFrom('kept', 'paused', 'dropped', 'finished') }) },
  { weight: 2, arbitrary: fc.constant({ flushesPromises: true }) },
);

/** A phone on which the user, the system's downloader and relaunches act in any order. */
class SimulatedDevice {
  /** Includes the tasks that have ended, whose callbacks can still arrive. */
  startedTasks = new Set();

  async launchApp(fakes = {}) {
    const scenario = { city: null, fakes: { mediaSource: { isReachable: false }, ...fakes } };
    Object.assign(this, await createTestStore(scenario));
  }

  async runStep(step) {
    if (step.action) this.store.set(USER_ACTIONS[step.action], [REQUESTS[step.index % REQUESTS.length]]);
    if (step.transfer) this.emitTransferEvent(step);
    if (step.relaunch) await this.relaunchApp(step.relaunch);
    if (step.flushesPromises) await flushPromises();
    for (const task of this.services.downloader.tasks) this.startedTasks.add(task);
  }

  emitTransferEvent({ transfer, fraction, index, isLate }) {
    const { downloader } = this.services;
    const tasks = isLate ? [...this.startedTasks] : downloader.tasks;
    const task = tasks[index % tasks.length];
    if (task === undefined) return;
    downloader.receiveBytes(task, this.getExpectedByteCount(task) * fraction);
    if (transfer !== 'progress') downloader.endTask(task, transfer);
  }

  /** Terminates the app without flushing pending writes. */
  relaunchApp(taskOutcome) {
    const { storage, downloader, mediaFiles } = this.services;
    const files = { ...mediaFiles.files };
    for (const task of taskOutcome === 'finished' ? downloader.tasks : [])
      files[mediaFiles.getPath(task.destinationUri)] = { byteCount: this.getExpectedByteCount(task) };
    const tasksByOutcome = {
      kept: downloader.tasks.map((task) => ({ ...task })),
      paused: downloader.tasks.map((task) => ({ ...task, state: 'paused' })),
    };
    return this.launchApp({
      storage: { entries: new Map(storage.entries) },
      mediaFiles: { files },
      downloader: { tasks: tasksByOutcome[taskOutcome] ?? [] },
    });
  }

  getExpectedByteCount({ url }) {
    return REQUESTS.find(({ surah }) => url.endsWith(`${surah}.mp3`)).byteCount;
  }

  listRequests(status) {
    return REQUESTS.filter((request) => this.store.get(getDownloadStatusAtom(request)) === status);
  }
}

function assertForAnySteps(checkPhone) {
  return fc.assert(
    fc.asyncProperty(fc.array(stepArbitrary, { minLength: 4, maxLength: 24, size: 'max' }), async (steps) => {
      const device = new SimulatedDevice();
      await device.launchApp();
      await checkPhone(device, steps);
    }),
  );
}

it('never marks a partial file as ready', () =>
  assertForAnySteps(async (device, steps) => {
    for (const step of steps) {
      await device.runStep(step);
      for (const request of device.listRequests('ready'))
        expect(device.services.mediaFiles.getByteCount(getAudioPath(request))).toBe(request.byteCount);
    }
  }));

it('ends with no stalled download, task or partial file', () =>
  assertForAnySteps(async (device, steps) => {
    for (const step of steps) await device.runStep(step);
    const { clock, downloader, mediaFiles } = device.services;
    const unfinishedRequests = [...device.listRequests('active'), ...device.listRequests('paused')];

    if (device.listRequests('paused').length > 0) device.store.set(resumeDownloadsAtom, REQUESTS);
    // One check restores a dropped task, and the next resumes it.
    for (const durationMs of [0, 10_000, 10_000]) {
      clock.advanceBy(durationMs);
      await flushPromises();
    }
    downloader.completeRunningTasks();

    expect(device.listRequests('ready')).toEqual(expect.arrayContaining(unfinishedRequests));
    expect([downloader.tasks, mediaFiles.listPaths(PARTIAL_DIRECTORY)]).toEqual([[], []]);
  }));
