export const SCREEN_MARGIN = 20;
export const GAP = 12;
export const CARD_PADDING = 16;
export const CARD_RADIUS = 20;
export const CONTROL_RADIUS = 16;
export const SHEET_RADIUS = 28;
export const ROW_HEIGHT = 56;
export const BUTTON_HEIGHT = 52;
export const MIN_TARGET_SIZE = 44;
export const BORDER_WIDTH = 1;
export const MOTION_DURATION_MS = 220;
/** How far beyond the viewport a FlashList mounts rows. Its default mounts up to another screen of them. */
export const LIST_DRAW_DISTANCE = 150;
/** The limit for text, forms and sheets on a tablet or a rotated phone. */
export const MAX_CONTENT_WIDTH = 600;
