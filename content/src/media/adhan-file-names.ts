/** Returns the names of the two files that the media import writes for `voiceId` and the phone build bundles. */
export function getAdhanFileNames(voiceId: string): { clip: string; full: string } {
  return { clip: `adhan_${voiceId}_clip.wav`, full: `adhan_${voiceId}_full.mp3` };
}
