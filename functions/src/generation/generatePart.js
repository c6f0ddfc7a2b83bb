import { assertCondition } from '@roamfold/domain/errors';

const CODE_FENCE_PATTERN = /^\s*```(?:json)?|```\s*$/g;
const MAX_VIOLATION_COUNT = 10;

/** Servers answer 200 without enforcing a response format, so every answer is validated. */
function validateAnswer({ content, finishReason }, schema) {
  if (finishReason !== 'stop') return { violations: ['The answer was cut off. Write less.'] };
  let answer;
  try {
    answer = JSON.parse(content.replace(CODE_FENCE_PATTERN, ''));
  } catch {
    return { violations: ['The answer is not valid JSON.'] };
  }
  const { data, error } = schema.safeParse(answer);
  const issues = error?.issues.slice(0, MAX_VIOLATION_COUNT);
  return { data, violations: issues?.map(({ path, message }) => `${path.join('.')}: ${message}`) };
}

/** Resolves to the valid answer for one part, retrying once with the violations in the prompt. */
export async function generatePart(aiService, { instructions, data, schema }, callOptions) {
  const messages = [
    { role: 'system', content: instructions },
    { role: 'user', content: JSON.stringify(data) },
  ];
  const firstAnswer = await aiService.completeChat(messages, callOptions);
  const firstResult = validateAnswer(firstAnswer, schema);
  if (firstResult.data) return firstResult.data;

  messages.push(
    { role: 'assistant', content: firstAnswer.content },
    {
      role: 'user',
      content: `Answer again, whole, and fix:\n${firstResult.violations.join('\n')}`,
    },
  );
  const result = validateAnswer(await aiService.completeChat(messages, callOptions), schema);
  assertCondition(result.data, 'ai-invalid', result.violations?.join('; '));
  return result.data;
}
