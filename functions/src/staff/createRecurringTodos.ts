import * as logger from 'firebase-functions/logger';
import { onSchedule } from 'firebase-functions/v2/scheduler';
import { splitIntoChunks } from '@footing/domain/arrays';
import { getDatabase } from '../core/firebase';
import { getCompanyDate } from '../core/getCompanyDate';
import { advanceRecurrence } from './advanceRecurrence';

/** UTC+14: no company's date is later than the date here. */
const EASTERNMOST_TIME_ZONE = 'Pacific/Kiritimati';
const MAX_CONCURRENT_TRANSACTIONS = 20;

/** Hourly, because each company's day starts in its own time zone. A later run makes up for a missed one. */
export const createRecurringTodos = onSchedule({ schedule: '0 * * * *', timeoutSeconds: 540 }, async () => {
  const candidates = await getDatabase()
    .collection('todoRecurrences')
    .where('nextCreationDate', '<=', getCompanyDate({ timeZone: EASTERNMOST_TIME_ZONE }, Date.now()))
    .select()
    .get();
  for (const chunk of splitIntoChunks(candidates.docs, MAX_CONCURRENT_TRANSACTIONS)) {
    await Promise.all(
      chunk.map(({ id }) =>
        advanceRecurrence(id, Date.now()).catch((error: unknown) =>
          logger.error(`recurrenceId=${id} was not advanced; the next run retries it`, error),
        ),
      ),
    );
  }
});
