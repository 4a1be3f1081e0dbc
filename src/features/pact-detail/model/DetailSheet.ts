import type { CheerTarget } from '@/features/cheers/model/cheerTarget';

/** The sheet that is open over Pact Detail. A day is named by its keys, so the sheet stays live. */
export type DetailSheet =
  | { kind: 'rules' | 'members' | 'rounds' }
  | { kind: 'day'; participantId: string; date: string }
  | { kind: 'cheer'; target: CheerTarget };
