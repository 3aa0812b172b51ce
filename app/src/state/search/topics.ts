import type { VerseReference } from '@remembrance/content/types/quran';

/** Each ID is also the English keyword that finds the topic's adhkar. */
export const TOPIC_IDS = ['worry', 'illness', 'gratitude', 'debt', 'travel', 'family'] as const;

export type TopicId = (typeof TOPIC_IDS)[number];

/** The entries that lead the results of each topic. */
export const TOPIC_DHIKR_IDS: Record<TopicId, string[]> = {
  worry: ['distress-worry', 'distress-sorrow', 'distress-yunus'],
  illness: ['illness-remove-harm', 'illness-healing', 'illness-visiting'],
  gratitude: ['quranic-supplications-gratitude', 'morning-blessings'],
  debt: ['distress-debt', 'distress-worry'],
  travel: ['travel-riding', 'travel-journey', 'travel-those-staying'],
  family: ['quranic-supplications-family', 'quranic-supplications-parents', 'quranic-supplications-prayer'],
};

/** Verses on each need, most of which do not have its name. */
const TOPIC_VERSES: Record<TopicId, [surah: number, ayah: number][]> = {
  worry: [
    [13, 28],
    [94, 5],
    [9, 51],
    [65, 3],
    [2, 286],
    [12, 86],
  ],
  illness: [
    [26, 80],
    [21, 83],
    [17, 82],
    [10, 57],
  ],
  gratitude: [
    [14, 7],
    [2, 152],
    [16, 18],
    [27, 19],
  ],
  debt: [
    [2, 280],
    [65, 3],
    [65, 7],
    [2, 282],
  ],
  travel: [
    [43, 13],
    [11, 41],
    [17, 80],
    [23, 29],
  ],
  family: [
    [25, 74],
    [17, 24],
    [14, 40],
    [30, 21],
  ],
};

export function listTopicVerses(topicId: TopicId): VerseReference[] {
  return TOPIC_VERSES[topicId].map(([surah, ayah]) => ({ surah, ayah }));
}
