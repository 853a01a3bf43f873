export const historyText = {
  allPeptides: 'All peptides',
  peptideFilter: (name: string): string => `Filter by peptide: ${name}`,
  choosePeptide: 'Show entries for',
  statusFilter: 'Filter by status',
  statuses: { all: 'All', injected: 'Injected', skipped: 'Skipped', missed: 'Missed' },
  empty: {
    title: 'No entries yet',
    message: 'Each dose you log or skip is kept here, day by day.',
  },
  noMatch: {
    title: 'Nothing matches these filters',
    message: 'Try another peptide or status.',
    action: 'Clear filters',
  },
  earlierThatDay: 'Earlier that day',
  quote: (notes: string): string => `“${notes}”`,
};
