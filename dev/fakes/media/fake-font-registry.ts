import type { FontRegistry } from '../../../app/src/services/media-services';

export class FakeFontRegistry implements FontRegistry {
  fontFamilies: string[] = [];
  isFailing = false;

  async registerFont(fontFamily: string): Promise<void> {
    if (this.isFailing) throw new Error(`Registering fontFamily=${fontFamily} failed: isFailing is true`);
    this.fontFamilies.push(fontFamily);
  }
}
