import { verifyTafsir } from './verify-tafsir';
import { verifyVerses } from './verify-verses';

const failures = [...verifyVerses(), ...verifyTafsir()];
for (const failure of failures) console.error(failure);
console.log(`failures: ${failures.length}`);
process.exitCode = failures.length === 0 ? 0 : 1;
