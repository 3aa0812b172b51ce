import { createLocale } from './locale';
import { localizeDigits } from './translator';

const { formatDigits } = createLocale({ language: 'ar' });

it.each(['UTF-8', 'ISO-8859-1', 'CC-BY-4.0', 'MP3', '4G'])(
  'keeps the digits of the identifier %s',
  (message) => {
    expect(localizeDigits({ message }, formatDigits)).toEqual({ message });
  },
);

it.each([
  ['UTF-8, 30', 'UTF-8, ٣٠'],
  ['29-30', '٢٩-٣٠'],
  ['5:20', '٥:٢٠'],
  ['{{min}}-90', '{{min}}-٩٠'],
])('converts the numbers of "%s"', (message, expected) => {
  expect(localizeDigits({ message }, formatDigits)).toEqual({ message: expected });
});
