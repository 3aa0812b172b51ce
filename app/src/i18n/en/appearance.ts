export const appearance = {
  title: 'Appearance',
  theme: 'Theme',
  themes: { system: 'System', light: 'Light', dark: 'Dark' },
  textSize: 'Text size',
  textSizeHint: 'Applies on top of your phone’s text size.',
  percent: '{{percent}}%',
} as const;
