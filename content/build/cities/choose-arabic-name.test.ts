import { chooseArabicName } from './choose-arabic-name';

it('prefers the Arabic spelling to the Persian one', () => {
  expect(chooseArabicName('Jeddah', ['جده', 'جدة'])).toBe('جدة');
});

it('rejects a historical name', () => {
  expect(chooseArabicName('Istanbul', ['القسطنطينية'])).toBeNull();
});

it('rejects a Uyghur spelling', () => {
  expect(chooseArabicName('Madrid', ['مادرىد'])).toBeNull();
});
