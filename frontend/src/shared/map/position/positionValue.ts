import {
  formatPosition,
  positionOf,
  readCoordinates,
  type Position,
} from '@camper/domain/geo';
import { problem } from '@camper/domain/problems';
import { z } from 'zod';

import { i18n } from '@/shared/i18n';

/** What a form holds for a record's position: the text of its field, so that nothing typed is lost. */
export function positionText(record: Partial<Position> = {}): string {
  const position = positionOf(record);
  return position ? formatPosition(position) : '';
}

export function readPosition(text: string): Position | undefined {
  const reading = readCoordinates(text, i18n.language);
  return reading.ok ? reading.value : undefined;
}

/** Reads that text for a form's schema. Empty is no position; anything else must be one. */
export const typedPosition = z.string().transform((text, context) => {
  const position = readPosition(text);
  if (!position && text.trim()) context.addIssue(problem('notCoordinates'));
  return position;
});
