import { describeError } from '../import-media/describe-error';
import { getMediaDirectory } from '../import-media/media-directory';
import { publishFeed } from './publish-feed';

async function main(): Promise<void> {
  const cardsPath = process.argv[2];
  if (cardsPath === undefined) throw new Error('Usage: npm run publish:feed -- <cards.json>');
  const mediaDirectory = getMediaDirectory();
  const { cards } = await publishFeed(cardsPath, mediaDirectory, new Date());
  const dates = cards.map(({ date }) => date).sort();
  console.log(`Published ${cards.length} cards for ${dates[0]} to ${dates.at(-1)} in ${mediaDirectory}`);
}

main().catch((error: unknown) => {
  console.error(describeError(error));
  process.exitCode = 1;
});
