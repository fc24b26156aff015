import type { SectionProps } from './sectionProps';

export function MapSection({ header }: SectionProps) {
  return header;
}
