export function memoizeByDay<Day>(calculateDay: (epochDay: number) => Day): (epochDay: number) => Day {
  const cache = new Map<number, Day>();
  return (epochDay) => {
    const day = cache.get(epochDay) ?? calculateDay(epochDay);
    cache.set(epochDay, day);
    return day;
  };
}
