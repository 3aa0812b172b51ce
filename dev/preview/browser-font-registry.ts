import type { FontRegistry } from '../../app/src/services/media-services';

export const browserFontRegistry: FontRegistry = {
  async registerFont(fontFamily, uri) {
    document.fonts.add(await new FontFace(fontFamily, `url("${uri}")`).load());
  },
};
