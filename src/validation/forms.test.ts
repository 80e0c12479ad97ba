import { phoneFormSchema } from './accountForms';
import { postFormSchema } from './communityForms';

it.each([
  [2000, true],
  [2001, false],
])('a post of %i emoji is valid: %s', (emojiCount, expected) => {
  expect(postFormSchema.safeParse({ text: '🐶'.repeat(emojiCount) }).success).toBe(expected);
});

it.each([
  '(202) 555-0142',
  '202.555.0142',
  '\u202a+1 202 555 0142\u202c',
  '202\u2011555\u20110142',
])('reads the phone %j in the US region', (phone) => {
  expect(phoneFormSchema.parse({ phone })).toEqual({ phone: '+12025550142' });
});
