import { generateInviteCode } from '../../services/inviteCodes';
import { backendApi } from '../../store/backendApi';

export const { useInvitePreviewQuery, useReplaceInviteCodeMutation } = backendApi.injectEndpoints({
  endpoints: (builder) => ({
    invitePreview: builder.query({
      query: (code) => ({ action: 'previewInvite', input: { code } }),
      keepUnusedDataFor: 0,
    }),
    replaceInviteCode: builder.mutation({
      query: (tripId) => ({
        action: 'claimInviteCode',
        input: { tripId, code: generateInviteCode() },
      }),
    }),
  }),
});
