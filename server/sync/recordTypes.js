// The kinds of record that POST /sync stores, each with the schema of its data. Logs are counted instead.
import { gameScoreSchema, habitSchema, sessionLogSchema } from '../../core/index.js';

export const recordTypes = {
  habit: habitSchema,
  sessionLog: sessionLogSchema,
  gameScore: gameScoreSchema,
};
