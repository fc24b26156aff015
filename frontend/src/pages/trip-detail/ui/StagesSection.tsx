import type { SectionProps } from './sectionProps';

export function StagesSection({ header }: SectionProps) {
  return header;
}
