// Steps that the tests of routines and friends share with their tours.
import { routineContent } from '../../core/index.js';
import { pull } from './seed.js';

export const choose = (page, name) => page.getByRole('radio', { name, exact: true }).click();

export const clipboardOf = (page) => page.evaluate(() => navigator.clipboard.readText());

/** The server's live records of a type. */
export const storedData = async (person, type) =>
  (await pull(person)).changes.filter((change) => change.type === type && change.data).map(({ data }) => data);

export const storedRoutines = async (person) => (await storedData(person, 'routine')).map(routineContent);
