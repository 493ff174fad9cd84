// The kinds of record that POST /sync stores, each with the schema of its data. Logs are counted instead.
import { habitSchema } from '../../core/index.js';

export const recordTypes = {
  habit: habitSchema,
};
