import { backendApi } from '../../store/backendApi';

export const { useListAnniversaryEntriesQuery, useSearchJournalQuery } = backendApi.injectEndpoints(
  {
    endpoints: (builder) => ({
      searchJournal: builder.query({
        query: (query) => ({ action: 'searchJournal', input: { query } }),
        keepUnusedDataFor: 5,
      }),
      listAnniversaryEntries: builder.query({
        query: (date) => ({ action: 'listAnniversaryEntries', input: { date } }),
        keepUnusedDataFor: 5,
      }),
    }),
  },
);
