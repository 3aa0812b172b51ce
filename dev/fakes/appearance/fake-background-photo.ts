import type { BackgroundPhoto } from '../../../app/src/services/appearance-services';

const BUSY_COLORS = ['black', 'white', 'red', 'yellow', 'blue', 'white', 'lime', 'black', 'magenta'];

const busyCircles = Array.from({ length: 231 }, (_, index) => {
  const color = BUSY_COLORS[index % BUSY_COLORS.length];
  return `<circle cx="${(index % 11) * 10}" cy="${Math.floor(index / 11) * 10}" r="${5 + (index % 4)}" fill="${color}"/>`;
});

/** The photos over which text is hardest to read. */
const SAMPLE_PHOTOS = {
  white: '<rect width="100" height="200" fill="white"/>',
  black: '<rect width="100" height="200" fill="black"/>',
  busy: busyCircles.join(''),
};

type SamplePhotoName = keyof typeof SAMPLE_PHOTOS;

export class FakeBackgroundPhoto implements BackgroundPhoto {
  storedPhoto: SamplePhotoName | null = null;
  pickerResult: SamplePhotoName | 'cancelled' | 'denied' = 'busy';

  findPhotoUri(): string | null {
    if (this.storedPhoto === null) return null;
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 200">${SAMPLE_PHOTOS[this.storedPhoto]}</svg>`;
    return `data:image/svg+xml,${encodeURIComponent(svg)}`;
  }

  async pickPhoto(): Promise<boolean> {
    if (this.pickerResult === 'denied') throw new Error('pickPhoto failed: pickerResult is "denied"');
    if (this.pickerResult === 'cancelled') return false;
    this.storedPhoto = this.pickerResult;
    return true;
  }

  deletePhoto(): void {
    this.storedPhoto = null;
  }
}
