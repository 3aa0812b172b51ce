import { addDays } from 'date-fns/addDays';
import { isAfter } from 'date-fns/isAfter';
import { atom } from 'jotai/vanilla';
import * as v from 'valibot';

import { cardSchema } from '../../domain/cards/card';
import { chooseNotificationTime } from '../../domain/cards/notification-time';
import { isoInstantSchema } from '../../domain/storage/primitive-schemas';
import { deviceTimeZoneAtom } from '../core/device';
import { servicesAtom } from '../core/services';
import { createStoredAtom, createStoredCollection } from '../storage/stored-atoms';
import { hasCardContent } from './describe-card';

/** One record per date, so reading today's cards does not validate the rest of the feed. */
export const feedCards = createStoredCollection({
  key: 'feedCards',
  version: 1,
  schema: v.array(cardSchema),
  isBackedUp: false,
});

export const feedStatusAtom = createStoredAtom({
  key: 'feedStatus',
  version: 1,
  schema: v.object({
    publishedAt: v.nullable(isoInstantSchema),
    notificationTime: v.nullable(isoInstantSchema),
  }),
  defaultValue: { publishedAt: null, notificationTime: null },
  isBackedUp: false,
});

/** Resolves to true if a newer valid feed replaced the stored one. A failure changes nothing. */
export const refreshDailyFeedAtom = atom(null, async (get, set) => {
  const { mediaSource, clock, logger } = get(servicesAtom);
  const feed = await mediaSource.fetchDailyFeed().catch((error: unknown) => {
    logger.logWarning('fetchDailyFeed failed', error);
    return null;
  });
  if (feed === null) return false;

  const now = clock.getNow();
  const status = get(feedStatusAtom);
  const isNewer = status.publishedAt === null || isAfter(feed.publishedAt, status.publishedAt);
  // Accepting a publishedAt in the future would block every feed until then.
  const isPostdated = isAfter(feed.publishedAt, addDays(now, 1));
  if (!isNewer || isPostdated || !feed.cards.every(hasCardContent)) return false;

  for (const date of get(feedCards.idsAtom)) set(feedCards.getRecordAtom(date), undefined);
  for (const { date, ...card } of feed.cards)
    set(feedCards.getRecordAtom(date), (cards = []) => [...cards, card]);

  const notificationTime = chooseNotificationTime({
    now,
    timeZone: get(deviceTimeZoneAtom),
    feedDates: get(feedCards.idsAtom),
    previousTime: status.notificationTime === null ? null : new Date(status.notificationTime),
  });
  set(feedStatusAtom, {
    publishedAt: feed.publishedAt,
    notificationTime: notificationTime?.toISOString() ?? null,
  });
  return true;
});
