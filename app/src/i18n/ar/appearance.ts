import type { ArabicCatalog } from '../catalog-types';
import type * as english from '../en/appearance';

export const appearance: ArabicCatalog<typeof english.appearance> = {
  title: 'المظهر',
  theme: 'السمة',
  themes: { system: 'تلقائي', light: 'فاتح', dark: 'داكن' },
  textSize: 'حجم الخط',
  textSizeHint: 'يُضاف إلى حجم الخط المختار في هاتفك.',
  percent: '{{percent}}٪',
};
