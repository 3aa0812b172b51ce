import { parseTimeInput } from './parse-time-input';

it.each(['5:20', '05:20', '520', '5.20', ' 5 20 ', '٥:٢٠'])('reads "%s" as morning or evening', (text) => {
  expect(parseTimeInput(text)).toEqual([320, 1040]);
});

it.each(['17:20', '1720', '17h20', '5:20 PM', '5:20p.m.', '٥:٢٠ م'])('reads "%s" as 17:20', (text) => {
  expect(parseTimeInput(text)).toEqual([1040]);
});

it.each(['0:05', '12:05 am', '١٢:٠٥ ص'])('reads "%s" as five past midnight', (text) => {
  expect(parseTimeInput(text)).toEqual([5]);
});

it.each(['', '5', '5:2', '5:60', '24:00', '17:20 am', 'noon'])('rejects "%s"', (text) => {
  expect(parseTimeInput(text)).toEqual([]);
});
