import { object } from 'yup';
import { buildIdField, buildInstantField, buildListField, buildTextField, isString } from './fields.js';

export const MIN_POLL_OPTION_COUNT = 2;
export const MAX_POLL_OPTION_COUNT = 6;
const MAX_QUESTION_LENGTH = 300;
const MAX_OPTION_LENGTH = 120;
const OPTION_COUNT_MESSAGE = `Give ${MIN_POLL_OPTION_COUNT} to ${MAX_POLL_OPTION_COUNT} options.`;

function areOptionsDistinct(options) {
  const texts = options.filter(isString).map((text) => text.toLowerCase());
  return new Set(texts).size === texts.length;
}

const optionField = buildTextField({ maxLength: MAX_OPTION_LENGTH }).required('Fill in this option.');

export const pollSchema = object({
  question: buildTextField({ maxLength: MAX_QUESTION_LENGTH }).required('Enter a question.'),
  options: buildListField(optionField, { maxCount: MAX_POLL_OPTION_COUNT, message: OPTION_COUNT_MESSAGE })
    .required(OPTION_COUNT_MESSAGE)
    .min(MIN_POLL_OPTION_COUNT, OPTION_COUNT_MESSAGE)
    .test({
      name: 'distinct',
      message: 'Make each option different.',
      skipAbsent: true,
      test: areOptionsDistinct,
    }),
  closesAt: buildInstantField().required('Choose when voting closes.'),
});

export const voteSchema = object({ optionId: buildIdField().required('Choose an option.') });
