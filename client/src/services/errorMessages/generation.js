import { format } from 'date-fns/format';

export const generationMessages = {
  'generation-limit': ({ resetsAt }) =>
    `Daily generation limit reached. It resets at ${format(resetsAt, 'HH:mm')}.`,
  'ai-not-configured': 'Generating isn’t set up for this copy of Roamfold.',
  'ai-timeout': 'The AI service took too long.',
  'ai-busy': 'The AI service is busy.',
  'ai-unreachable': 'The AI service couldn’t be reached.',
  'ai-invalid': 'The AI service’s answer wasn’t usable.',
  'ai-failed': 'The AI service had a problem.',
  'ai-job-expired': 'These suggestions have expired.',
};
