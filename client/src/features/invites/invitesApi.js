import { generateInviteCode } from '../../services/inviteCodes';
import { backendApi } from '../../store/backendApi';

export const { useReplaceInviteCodeMutation } = backendApi.injectEndpoints({
  endpoints: (builder) => ({
    replaceInviteCode: builder.mutation({
      query: (tripId) => ({
        action: 'claimInviteCode',
        input: { tripId, code: generateInviteCode() },
      }),
    }),
  }),
});
