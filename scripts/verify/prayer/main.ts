import { verifyAuthorityTimes } from './verify-authority-times';
import { verifyDiyanetEurope } from './verify-diyanet-europe';
import { verifyEdgeCases } from './verify-edge-cases';
import { verifyFitting } from './verify-fitting';
import { verifyHijriMonths } from './verify-hijri-months';
import { verifyQibla } from './verify-qibla';
import { verifySearchedCities } from './verify-searched-cities';
import { verifyTimetables } from './verify-timetables';

async function main(): Promise<void> {
  const failures = [
    ...verifyAuthorityTimes(),
    ...(await verifySearchedCities()),
    ...verifyDiyanetEurope(),
    ...verifyTimetables(),
    ...verifyFitting(),
    ...verifyEdgeCases(),
    ...verifyHijriMonths(),
    ...verifyQibla(),
  ];
  for (const failure of failures) console.error(failure);
  console.log(`failures: ${failures.length}`);
  process.exitCode = failures.length === 0 ? 0 : 1;
}

void main();
