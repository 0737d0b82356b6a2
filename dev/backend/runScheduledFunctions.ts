// The emulators ignore onSchedule, so `npm run dev` runs the handlers on a timer.
import {
  expireOffers,
  notifyIssuedLetters,
  sweepAccountDeletions,
} from '../../functions/src';

const INTERVAL_MS = 60_000;

function runScheduledFunctions(): void {
  for (const scheduledFunction of [
    expireOffers,
    notifyIssuedLetters,
    sweepAccountDeletions,
  ]) {
    Promise.resolve(
      scheduledFunction.run({scheduleTime: new Date().toISOString()}),
    ).catch(console.error);
  }
}

process.loadEnvFile('functions/.env.local');
setInterval(runScheduledFunctions, INTERVAL_MS);
console.log(`Running scheduled functions every ${INTERVAL_MS} ms`);
