import { verifyMushaf } from './verify-mushaf';
import { verifyTafsir } from './verify-tafsir';
import { verifyTranslation } from './verify-translation';
import { verifyVerses } from './verify-verses';

async function main(): Promise<void> {
  const failures = [
    ...(await verifyVerses()),
    ...(await verifyTranslation()),
    ...(await verifyTafsir()),
    ...(await verifyMushaf()),
  ];
  for (const failure of failures) console.error(failure);
  console.log(`failures: ${failures.length}`);
  process.exitCode = failures.length === 0 ? 0 : 1;
}

void main();
