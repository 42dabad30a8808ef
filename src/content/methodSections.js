import { MINIMUM_GROUP_SIZE } from '@gradeline/domain/gradeCounts';

export const METHOD_SECTIONS = [
  {
    title: 'A rate and GPA',
    text: "Rates count letter grades only, not withdrawals or pass/fail marks. GPA is the school's own figure where it publishes one, and otherwise comes from whole letters.",
  },
  {
    title: "Never one student's grade",
    text: `A section with fewer than ${MINIMUM_GROUP_SIZE} graded students is only shown together with others.`,
  },
];
