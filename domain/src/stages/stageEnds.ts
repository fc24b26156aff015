import type { Stage } from '@camper/domain/records';

export const stageEnds = ({ fromName, toName }: Stage) =>
  [fromName, toName].filter(Boolean).join(' – ');
