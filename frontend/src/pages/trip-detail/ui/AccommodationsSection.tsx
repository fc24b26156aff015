import type { SectionProps } from './sectionProps';

export function AccommodationsSection({ header }: SectionProps) {
  return header;
}
