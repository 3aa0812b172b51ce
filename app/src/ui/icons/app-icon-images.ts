import dusk from '../../../assets/icons/dusk-preview.webp';
import emerald from '../../../assets/icons/emerald-preview.webp';
import ivory from '../../../assets/icons/ivory-preview.webp';
import night from '../../../assets/icons/night-preview.webp';

export const APP_ICON_IMAGES = { emerald, night, ivory, dusk };
