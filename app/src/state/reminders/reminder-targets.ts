import { getDhikr } from '@remembrance/content/adhkar/catalog';
import { BLESSINGS_ID, FORGIVENESS_ID, GLORIFICATION_ID } from '@remembrance/content/adhkar/entry-ids';
import { resolveDhikrText } from '@remembrance/content/adhkar/resolve-text';
import { useAtomValue } from 'jotai/react';
import { atom, type Getter } from 'jotai/vanilla';
import { useMemo } from 'react';

import type { ReminderTarget } from '../../domain/reminders/reminder';
import { getCategoryAtom } from '../adhkar/categories';
import { findTitle, getDhikrAtom, getPlainText } from '../adhkar/resolved-adhkar';
import { localeAtom } from '../settings/locale';
import { getTasbihPhraseAtom } from '../tasbih/phrases';

/** A longer text would be cut by the notification, so a prompt replaces it. */
const MAX_BODY_LENGTH = 200;
const MAX_TITLE_WORD_COUNT = 8;

const PHRASE_IDS = { istighfar: FORGIVENESS_ID, salawat: BLESSINGS_ID, glorification: GLORIFICATION_ID };
const LINKS = {
  kahf: 'quran/18?isShortcut=true',
  lastThird: 'adhkar/waking',
  midnight: 'prayer',
  custom: 'reminders',
};

export interface TargetDescription {
  title: string;
  body: string;
  link: string;
}

function createTitle(text: string): string {
  const words = text.trim().split(/\s+/);
  return words.slice(0, MAX_TITLE_WORD_COUNT).join(' ') + (words.length > MAX_TITLE_WORD_COUNT ? '…' : '');
}

/** Returns the texts and the deep link of a reminder for `target`, or null if the user has deleted `target`. */
export function describeTarget(get: Getter, target: ReminderTarget): TargetDescription | null {
  const { t, language } = get(localeAtom);
  const createBody = (text: string): string =>
    text.length <= MAX_BODY_LENGTH ? text : t('reminders.bodies.read');

  switch (target.kind) {
    case 'category': {
      const category = get(getCategoryAtom(target.id));
      return (
        category && { title: category.title, body: t('reminders.bodies.read'), link: `adhkar/${category.id}` }
      );
    }
    case 'dhikr': {
      const dhikr = get(getDhikrAtom(target.id));
      return (
        dhikr && {
          title: findTitle(dhikr, language) ?? createTitle(getPlainText(dhikr)),
          body: createBody(getPlainText(dhikr)),
          link: `adhkar/${dhikr.categoryId}?dhikrId=${encodeURIComponent(dhikr.id)}`,
        }
      );
    }
    case 'tasbih': {
      const phrase = get(getTasbihPhraseAtom(target.id));
      return (
        phrase && {
          title: createTitle(phrase.text),
          body: t('reminders.bodies.tasbih'),
          link: `tasbih?phraseId=${encodeURIComponent(phrase.id)}`,
        }
      );
    }
    case 'istighfar':
    case 'salawat':
    case 'glorification':
      return {
        title: t(`reminders.kinds.${target.kind}`),
        body: createBody(resolveDhikrText(getDhikr(PHRASE_IDS[target.kind])).plainText),
        link: `tasbih?phraseId=${PHRASE_IDS[target.kind]}`,
      };
    case 'kahf':
    case 'lastThird':
    case 'midnight':
    case 'custom':
      return {
        title: t(`reminders.kinds.${target.kind}`),
        body: t(`reminders.bodies.${target.kind}`),
        link: LINKS[target.kind],
      };
  }
}

/** `target` must keep its identity between renders. */
export function useTargetDescription(target: ReminderTarget): TargetDescription | null {
  return useAtomValue(useMemo(() => atom((get) => describeTarget(get, target)), [target]));
}
