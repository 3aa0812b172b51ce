import { BASE_COLORS } from '../../app/src/ui/tokens/colors';
import { FONT_FAMILIES } from '../../app/src/ui/tokens/typography';

const TOAST_DURATION_MS = 3000;
const TOAST_CLASS_NAME = 'toast';

/** Shows what the phone would show in a native toast. */
export function showToast(message: string): void {
  const toast = document.createElement('div');
  toast.className = TOAST_CLASS_NAME;
  toast.role = 'status';
  toast.textContent = message;
  Object.assign(toast.style, {
    position: 'fixed',
    inset: '56px 20px auto',
    zIndex: '10000',
    width: 'fit-content',
    margin: 'auto',
    padding: '12px 20px',
    borderRadius: '24px',
    border: `1px solid ${BASE_COLORS.dark.border}`,
    background: BASE_COLORS.dark.surface,
    color: BASE_COLORS.dark.text,
    font: `14px ${FONT_FAMILIES.regular}`,
    pointerEvents: 'none',
  });
  document.body.append(toast);
  setTimeout(() => toast.remove(), TOAST_DURATION_MS);
}

export function removeToasts(): void {
  document.querySelectorAll(`.${TOAST_CLASS_NAME}`).forEach((toast) => toast.remove());
}
