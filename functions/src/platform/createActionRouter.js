import { parseInput } from '@roamfold/domain/validation';
import { z } from 'zod/v3';

/** Combines callables into one that takes `{ action, input }`, so they share warm instances. */
export function createActionRouter(actions) {
  const schema = z.object({
    action: z.string().refine((name) => Object.hasOwn(actions, name), 'Update the app to do this.'),
    input: z.unknown(),
  });
  return async function routeAction(dependencies, { auth, data }) {
    const { action, input } = parseInput(schema, data);
    return actions[action](dependencies, { auth, data: input ?? {} });
  };
}
