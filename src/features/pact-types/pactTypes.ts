import { customDefinition } from './custom/definition';
import { ontimeDefinition } from './ontime/definition';
import type { PactType, PactTypeDefinition } from './PactTypeDefinition';
import { quitDefinition } from './quit/definition';
import { wakeDefinition } from './wake/definition';
import { weightDefinition } from './weight/definition';
import { workoutDefinition } from './workout/definition';

const DEFINITIONS: { [Type in PactType]: PactTypeDefinition<Type> } = {
  wake: wakeDefinition,
  workout: workoutDefinition,
  quit: quitDefinition,
  weight: weightDefinition,
  ontime: ontimeDefinition,
  custom: customDefinition,
};

/** The types in the order that New Pact offers them. */
export const PACT_TYPES = Object.keys(DEFINITIONS) as PactType[];

export function getPactType<Type extends PactType>(type: Type): PactTypeDefinition<Type> {
  return DEFINITIONS[type];
}
