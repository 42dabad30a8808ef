export const METHOD_SECTIONS = [
  {
    title: 'A rate and GPA',
    text: "Rates count letter grades only, not withdrawals or pass/fail marks. GPA is the school's own figure where it publishes one, and otherwise comes from whole letters.",
  },
  {
    title: "Never one student's grade",
    text: 'A section with fewer than 5 graded students is only shown together with others.',
  },
];
