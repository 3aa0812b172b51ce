interface Size {
  width: number;
  height: number;
}

/** Returns the smallest size at which `photo` still covers `screen`, and never more than its own. */
export function calculateDownscaledSize(photo: Size, screen: Size): Size {
  const scale = Math.min(1, Math.max(screen.width / photo.width, screen.height / photo.height));
  return { width: Math.round(photo.width * scale), height: Math.round(photo.height * scale) };
}
