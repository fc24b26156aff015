import type { SectionProps } from './sectionProps';

export function ExpensesSection({ header }: SectionProps) {
  return header;
}
